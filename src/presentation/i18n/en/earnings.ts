export const earnings = {
  payoutStatus: { pending: 'Pending', credited: 'Credited', failed: 'Failed' },
  payoutSubtitle: {
    pending: 'Created {{date}} · ••{{account}}',
    credited: '{{date}} · ••{{account}}',
    failed: '{{date}} · ••{{account}}',
  },
} as const;
