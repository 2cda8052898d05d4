import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubPartnerDetail } from '../../../data/api';
import { Card, EmptyState, Notice, Text } from '../common';
import { FunnelChart } from '../performance/FunnelChart';

type Props = Pick<SubPartnerDetail, 'funnel' | 'weakestStep'>;

export const SubPartnerFunnel: FC<Props> = ({ funnel, weakestStep }) => {
  const { t } = useTranslation();
  if (!funnel.hasEvents) {
    return (
      <EmptyState
        icon="funnel"
        title={t('network.detail.noEventsTitle')}
        message={t('network.detail.noEvents')}
      />
    );
  }
  const stage = weakestStep?.fromStage;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('network.detail.funnel')}
      </Text>
      {stage && stage !== 'first_trade' ? (
        <Notice
          icon="lightbulb"
          title={t(`network.detail.weakestStep.${stage}.title`)}
          message={t(`network.detail.weakestStep.${stage}.advice`)}
        />
      ) : (
        <Notice tone="neutral" message={t('network.detail.noWeakestStep')} />
      )}
      <FunnelChart funnel={funnel} />
    </Card>
  );
};
