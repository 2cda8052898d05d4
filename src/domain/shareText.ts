export type ShareChannel = 'system' | 'whatsapp' | 'telegram' | 'sms' | 'email';

export interface WarningText {
  standard: string;
  short: string;
}

export interface RiskWarning extends WarningText {
  reviewDate: string | null;
  general: WarningText;
}

export interface ShareContent {
  text: string;
  url: string;
}

/** A cached warning can outlive its review date, and its figure must not be published then. */
export const selectCurrentWarning = (warning: RiskWarning, currentDate: string): WarningText =>
  warning.reviewDate !== null && warning.reviewDate < currentDate ? warning.general : warning;

/** Builds every message that leaves the app: the affiliate label first, the warning last. */
export const buildShareMessage = (
  { text, url }: ShareContent,
  options: { affiliateLabel: string; warning: WarningText; channel: ShareChannel },
): string => {
  const { affiliateLabel, warning, channel } = options;
  return channel === 'sms'
    ? `${affiliateLabel} ${text} ${url} ${warning.short}`
    : `${affiliateLabel} ${text}\n${url}\n\n${warning.standard}`;
};

/** Returns the URL that opens `channel` with `message` typed in. */
export const buildChannelUrl = (
  channel: Exclude<ShareChannel, 'system'>,
  options: { message: string; subject: string; isIos: boolean },
): string => {
  const text = encodeURIComponent(options.message);
  switch (channel) {
    case 'whatsapp':
      return `whatsapp://send?text=${text}`;
    case 'telegram':
      return `tg://msg?text=${text}`;
    case 'sms':
      return `sms:${options.isIos ? '&' : '?'}body=${text}`;
    case 'email':
      return `mailto:?subject=${encodeURIComponent(options.subject)}&body=${text}`;
  }
};
