export const DISCLOSURE_SECTIONS = [
  { name: 'trading', icon: 'trending-down' },
  { name: 'earnings', icon: 'wallet' },
  { name: 'availability', icon: 'globe' },
] as const;
