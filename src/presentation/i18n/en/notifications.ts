export const notifications = {
  payouts: {
    title: 'Payouts',
    subtitle: 'When one is credited or fails',
    prompt: 'Know the moment a payout reaches your account.',
  },
  requests: {
    title: 'Requests',
    subtitle: 'When a status changes',
    prompt: 'Know as soon as your request is reviewed.',
  },
  notifyMe: 'Notify me',
  turnOn: 'Turn on',
  openSettings: 'Settings',
  undetermined: 'Notifications are off on this phone.',
  denied: 'Notifications are blocked in your phone’s settings.',
  unavailable: 'Notifications aren’t available in this version of the app.',
  enabled: 'Notifications are on',
} as const;
