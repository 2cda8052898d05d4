import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Payout, PayoutStatus } from '../../../data/api';
import { formatDateTime } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { useAccount } from '../../hooks/useAccount';
import { useCopy } from '../../hooks/useCopy';
import { radius, TOUCH_TARGET } from '../../theme';
import {
  Badge,
  Column,
  DetailRow,
  Figure,
  Icon,
  IconTile,
  Row,
  RowGroup,
  Timeline,
  Touchable,
  type TimelineStep,
} from '../common';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { RowsSkeleton, SkeletonBlock } from '../skeletons';
import { PayoutFailure } from './PayoutFailure';
import { PAYOUT_STATUS_STYLES } from './payoutStatus';

const STATUS_ICON_SIZE = 72;

const PayoutTimeline: FC<{ payout: Payout }> = ({ payout }) => {
  const { t } = useTranslation();
  const { timeZone } = useAccount().programme;
  const formatTime = (time: string) =>
    t('earnings.payout.time', { time: formatDateTime(time), timeZone });
  const credited = t('earnings.payoutStatus.credited');
  const laterSteps: Record<PayoutStatus, TimelineStep[]> = {
    pending: [
      { state: 'current', title: t('earnings.payout.pending') },
      { state: 'upcoming', title: credited },
    ],
    credited: [
      {
        state: 'done',
        title: credited,
        detail: payout.creditedAt ? formatTime(payout.creditedAt) : undefined,
      },
    ],
    failed: [{ state: 'failed', title: t('earnings.payoutStatus.failed') }],
  };
  return (
    <Timeline
      steps={[
        {
          state: 'done',
          title: t('earnings.payout.created'),
          detail: formatTime(payout.createdAt),
        },
        ...laterSteps[payout.status],
      ]}
    />
  );
};

export const PayoutSummary: FC<{ payout: Payout }> = ({ payout }) => {
  const { t } = useTranslation();
  const copy = useCopy();
  const { tone, icon } = PAYOUT_STATUS_STYLES[payout.status];
  return (
    <>
      <Column gap={6} style={styles.headline}>
        <Row justify="center" style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={STATUS_ICON_SIZE} isRound />
        </Row>
        <Figure text={formatMoney(payout)} align="center" />
        <Row justify="center">
          <Badge tone={tone} label={t(`earnings.payout.headline.${payout.status}`)} />
        </Row>
      </Column>
      {payout.status === 'failed' && <PayoutFailure reason={payout.failureReason} />}
      <PayoutTimeline payout={payout} />
      {payout.status === 'pending' && <NotificationPrompt topic="payouts" />}
      <RowGroup>
        <DetailRow
          label={t('earnings.payout.account')}
          value={t('earnings.payout.maskedAccount', { account: payout.accountIdLast4 })}
        />
        <DetailRow
          label={t('earnings.currency.title')}
          value={t('earnings.payout.currency', {
            name: payout.currencyName,
            code: payout.currency,
          })}
        />
        <DetailRow
          label={t('earnings.payout.reference')}
          value={payout.reference}
          trailing={
            <Touchable
              aria-label={t('earnings.payout.copyReference')}
              onPress={() => copy(payout.reference, t('earnings.payout.referenceCopied'))}
              style={styles.copy}
            >
              <Icon name="copy" size={17} color="primary" />
            </Touchable>
          }
        />
      </RowGroup>
    </>
  );
};

export const PayoutSkeleton: FC = () => (
  <>
    <Column align="center" style={styles.headline}>
      <SkeletonBlock
        width={STATUS_ICON_SIZE}
        height={STATUS_ICON_SIZE}
        borderRadius={radius.pill}
      />
      <SkeletonBlock width="50%" height={36} />
      <SkeletonBlock width="60%" height={20} />
    </Column>
    <RowsSkeleton count={2} />
    <RowsSkeleton count={3} />
  </>
);

const styles = StyleSheet.create({
  headline: { paddingTop: 12, paddingBottom: 16 },
  icon: { paddingBottom: 6 },
  // The margins let the touch target overlap the row's padding and gap.
  copy: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -14,
  },
});
