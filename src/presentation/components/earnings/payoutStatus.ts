import type { PayoutStatus } from '../../../data/api';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

export const PAYOUT_STATUS_STYLES: Record<PayoutStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock' },
  credited: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'triangle-alert' },
};
