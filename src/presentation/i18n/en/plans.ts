export const plans = {
  title: 'Commission plan',
  current: 'Current',
  until: 'Until {{date}}',
  from: 'From {{date}}',
  rule: 'A switch starts on the first day of the next month ({{timeZone}}).',
  onlyPlan: 'No other plan is offered on your account right now.',
  offlineHint: 'Switching plans needs a connection.',
  confirm: {
    title: 'Switch to {{plan}}?',
    message: 'You can cancel any time before it starts.',
    submit: 'Switch from {{date}}',
    keep: 'Keep {{plan}}',
    done: 'Switching to {{plan}} on {{date}}',
  },
  pending: {
    message: 'You move to {{plan}} on {{date}}.',
    cancel: 'Cancel switch',
    cancelled: 'Switch cancelled',
  },
  blocked: {
    title: 'One switch at a time',
    message: 'You’re already switching to {{pendingPlan}}. Cancel that first to choose {{plan}}.',
    cancel: 'Cancel switch to {{pendingPlan}}',
    keep: 'Keep my switch',
  },
} as const;
