export const auth = {
  welcome: {
    headline: 'Every referral,\nfrom click to payout.',
    tagline: 'Your link is live the moment you join.',
    continueWithEmail: 'Continue with email',
    sessionExpired: 'Your session has ended. Sign in again.',
  },
  modeLabel: 'Account',
  register: {
    tab: 'Create account',
    title: 'Create your account',
    message: 'Three short steps, then your link is live.',
    submit: 'Create account',
  },
  signIn: {
    tab: 'Sign in',
    title: 'Welcome back',
    message: 'Sign in to see your links and earnings.',
    submit: 'Sign in',
  },
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  emailInvalid: 'Enter an email address, like you@example.com.',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  passwordRequired: 'Enter your password.',
} as const;
