export const onboarding = {
  progress: '{{step}} of {{stepCount}}',
  identity: {
    title: 'Tell us about you',
    message: 'Your country decides which plans and features you get.',
    name: 'Display name',
    namePlaceholder: 'Your name or brand',
    nameRequired: 'Enter your name or your brand’s name.',
    country: 'Country',
    countryPlaceholder: 'Choose your country',
    countryHint: 'Only support can change it later.',
    countrySearch: 'Search countries',
    countryRequired: 'Choose your country.',
    countryClosed: 'The partner programme isn’t taking sign-ups in this country.',
    countryClosedShort: 'Not open for sign-ups',
  },
  audience: {
    title: 'How do you reach traders?',
    message: 'We’ll match campaign tips to your audience.',
    required: 'Choose the closest match.',
  },
  terms: {
    title: 'Before you start',
    message: 'Three things every partner should know.',
    inviteCode: 'Invite code (optional)',
    inviteHint: 'Only if a master partner invited you.',
    submit: 'Create my link',
  },
} as const;
