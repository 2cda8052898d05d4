export const tiers = {
  title: 'Tiers',
  current: 'You’re {{tier}}',
  pointsUnit_one: 'point',
  pointsUnit_other: 'points',
  threshold: '{{points}} points',
  remaining: '{{points}} to go',
  progress: 'Progress to {{tier}}',
  top: 'Top tier. You’ve unlocked every benefit.',
  eventFunding: 'Events funded up to {{amount}}',
  status: { passed: 'Reached', current: 'You', locked: 'Not reached yet' },
  earning: 'How you earn points',
  celebration: {
    title: 'You’ve reached {{tier}}',
    message: 'Congratulations. Here’s what comes with your new tier.',
    open: 'See all tiers',
  },
} as const;
