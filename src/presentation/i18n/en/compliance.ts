export const compliance = {
  affiliateLabel: 'Ad (affiliate link):',
  emailSubject: 'Ad: an invitation from a broker’s partner',
  shortDisclosure:
    'Trading carries risk. Your earnings depend on your referred clients’ activity and are not guaranteed.',
  readDisclosure: 'Read the disclosure',
  disclosure: {
    title: 'Risk disclosure',
    version: 'Version {{version}}',
    acknowledgedVersion: 'Version {{version}} · You have acknowledged it',
    headline: 'Know the risks before you share.',
    updated: 'Read and acknowledge it before you share again.',
    updatedTitle: 'The risk disclosure has changed.',
    review: 'Review',
    acknowledge: 'I have read and understood the risk disclosure.',
    acknowledgeRequired: 'Tick the box to continue.',
    confirm: 'Acknowledge',
    confirmed: 'Thanks. You can share again.',
    sections: {
      trading: {
        title: 'Trading carries risk',
        summary: 'The people you refer can lose money.',
        body: 'Leveraged products such as CFDs and options are complex, and prices can move quickly. The people you refer can lose all the money they deposit. Past results say nothing about future ones, and trading does not suit everyone.',
      },
      earnings: {
        title: 'Earnings are not guaranteed',
        summary: 'They depend on your clients’ activity.',
        body: 'Your commissions depend on the activity of the clients you refer. They change from month to month and can be zero. A commission can be reversed, for example after a chargeback. Figures in this app describe the past; they are not a forecast.',
      },
      availability: {
        title: 'Availability varies',
        summary: 'By country, account status and programme terms.',
        body: 'Plans and features depend on your country, your account status and the programme terms, and they can change. Some countries restrict or ban the promotion of trading. You are responsible for following the rules where you and your audience live.',
      },
    },
    allowed: {
      title: 'When you promote, you may',
      facts: 'Describe the broker’s products and fees accurately.',
      content: 'Share approved content and general education.',
      label: 'Post your link, labelled as an ad and with the risk warning.',
    },
    forbidden: {
      title: 'You may not',
      profit: 'Promise profits, or call trading safe, easy or an income.',
      advice: 'Tell anyone what or when to trade.',
      bonus: 'Offer bonuses, rebates or gifts for signing up or trading.',
      warning: 'Remove, shorten or hide the ad label or the risk warning.',
      audience: 'Target minors, or people in countries the broker does not serve.',
    },
  },
  status: {
    under_review: {
      title: 'Your account is under review',
      message:
        'New requests and plan switches are paused. Your earnings and payouts are still here.',
    },
    suspended: {
      title: 'Your account is suspended',
      message:
        'Sharing, new links, requests and plan switches are paused. Your earnings and payouts are still here.',
    },
  },
  featureRemoved: {
    link_sharing: 'Link sharing is no longer available on your account.',
    plan_switch: 'Plan switching is no longer available on your account.',
    content_feed: 'The content feed is no longer available on your account.',
    white_label: 'White-label apps are no longer available on your account.',
    sponsorship: 'Sponsorship is no longer available on your account.',
    network: 'Your network is no longer available on your account.',
    assistant: 'The assistant is no longer available on your account.',
    several: 'Some features are no longer available on your account.',
  },
} as const;
