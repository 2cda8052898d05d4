export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  openProfile: 'Open your profile',
  earnedIn: 'Earned in {{month}}',
  comparison: '{{change}} vs {{range}}',
  noEarnings: 'Commissions appear here as your clients trade.',
  link: { title: 'Your link', live: 'Live', qr: 'QR' },
  tier: {
    pointsToNext_one: '{{points}} point to {{tier}}',
    pointsToNext_other: '{{points}} points to {{tier}}',
    top: '{{points}} points · top tier',
    progress: 'Tier progress',
  },
  tradingAccount: {
    title: 'Add your trading account',
    message: 'It’s where your commissions are credited.',
  },
} as const;
