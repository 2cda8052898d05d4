export const links = {
  shareText: 'Open a trading account with the broker I partner with.',
  copied: 'Link copied',
} as const;
