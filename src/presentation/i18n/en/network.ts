export const network = {
  title: 'Network',
  commission: 'Network commission',
  summaryNote_one: '{{formattedCount}} sub-partner · {{period}}',
  summaryNote_other: '{{formattedCount}} sub-partners · {{period}}',
  unattributed: 'The total includes {{amounts}} that isn’t from a current sub-partner.',
  offlineHint: 'Search and sorting need a connection.',
  invite: {
    label: 'Your invite code',
    copy: 'Copy invite code',
    copied: 'Invite code copied',
    share: 'Invite',
    shareText: 'Join my partner network on Tributary. Your invite code is {{code}}.',
    paused: 'Invites are paused while your account is suspended.',
  },
  list: {
    title: 'Sub-partners',
    search: 'Search sub-partners',
    subtitle_one: '{{tier}} · {{formattedCount}} active client',
    subtitle_other: '{{tier}} · {{formattedCount}} active clients',
    activeNote: 'Active clients traded in the last 30 days.',
    noMatchesTitle: 'No sub-partner found',
    noMatches: 'Check the spelling, or search for part of the name.',
  },
  sort: {
    title: 'Sort by',
    picker: 'Sort by: {{label}}',
    commissionIn: 'Commission in {{currency}}',
    options: {
      commission: 'Commission',
      active_clients: 'Active clients',
      tier: 'Tier',
      name: 'Name',
      newest: 'Newest',
    },
  },
  empty: {
    title: 'No sub-partners yet',
    message: 'Partners who sign up with your code appear here, with the commission they bring you.',
    action: 'Invite a partner',
  },
  detail: {
    title: 'Sub-partner',
    joined: '{{tier}} · joined {{date}}',
    commission: 'Your commission from them',
    funnel: 'Their funnel',
    noEventsTitle: 'No activity in this period',
    noEvents: 'Their funnel appears once people click their links. Try a longer period.',
    noWeakestStep: 'No weak step stands out in this period.',
    /** Keyed by the earlier stage of the step. */
    weakestStep: {
      click: {
        title: 'Weakest step: click to sign-up.',
        advice: 'Check with them that their posts match what the sign-up page offers.',
      },
      signup: {
        title: 'Weakest step: sign-up to verification.',
        advice: 'Suggest they tell new clients which documents to have ready.',
      },
      kyc: {
        title: 'Weakest step: verification to deposit.',
        advice: 'Suggest a short guide to the deposit methods in their clients’ countries.',
      },
      deposit: {
        title: 'Weakest step: deposit to first trade.',
        advice: 'Suggest a walkthrough of the platform on a demo account.',
      },
    },
    privacy: 'Their own earnings, payouts and email stay private.',
  },
} as const;
