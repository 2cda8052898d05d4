import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Funnel, FunnelStage } from '../../../data/api';
import { formatCount } from '../../../domain/numbers';
import { useFeature } from '../../hooks/useAccount';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { Card, Column, Notice, Row, Text } from '../common';
import { SkeletonBlock } from '../skeletons';
import { FunnelChart } from './FunnelChart';

interface Props {
  funnel: Funnel;
  onAskWhy(): void;
}

const DropOffNotice: FC<Props> = ({ funnel: { stages, biggestDropOff }, onAskWhy }) => {
  const { t } = useTranslation();
  const hasAssistant = useFeature('assistant');
  if (!biggestDropOff) {
    return <Notice tone="neutral" message={t('performance.funnel.noDropOff')} />;
  }
  const describeStage = (stage: FunnelStage) =>
    t(`performance.reached.${stage}`, {
      figure: formatCount(stages.find(item => item.stage === stage)?.clientCount ?? 0),
    });
  return (
    <Notice
      icon={hasAssistant ? 'sparkles' : 'info'}
      message={t('performance.funnel.dropOff', {
        earlierStage: describeStage(biggestDropOff.fromStage),
        laterStage: describeStage(biggestDropOff.toStage),
      })}
      action={
        hasAssistant ? { label: t('performance.funnel.askWhy'), onPress: onAskWhy } : undefined
      }
    />
  );
};

export const FunnelCard: FC<Props> = props => {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  return (
    <Card>
      <Column gap={8}>
        <Row wrap gap={4} justify="space-between">
          <Text role="heading" variant="heading">
            {t('performance.funnel.title')}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {getPeriodLabel(props.funnel.period)}
          </Text>
        </Row>
        <FunnelChart funnel={props.funnel} />
      </Column>
      <DropOffNotice {...props} />
    </Card>
  );
};

export const FunnelSkeleton: FC = () => (
  <Card>
    <Column gap={30}>
      <SkeletonBlock width="30%" height={18} />
      {(['100%', '70%', '48%', '32%', '18%'] as const).map(width => (
        <Column key={width} gap={10}>
          <SkeletonBlock width="25%" height={12} />
          <SkeletonBlock width={width} height={14} />
        </Column>
      ))}
    </Column>
  </Card>
);
