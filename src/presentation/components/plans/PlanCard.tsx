import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan, PlanType } from '../../../data/api';
import { formatDate } from '../../../domain/dates';
import { Badge, Card, Column, Icon, IconTile, Row, Text, type IconName } from '../common';

const ICONS: Record<PlanType, IconName> = {
  revshare: 'chart-pie',
  turnover: 'arrow-left-right',
  cpa: 'user-check',
  master: 'network',
};

interface Props {
  plan: Plan;
  isCurrent?: boolean;
  /** Set while a switch to `plan` is pending. */
  effectiveDate?: string;
  onSelect?(): void;
}

export const PlanCard: FC<Props> = ({ plan, isCurrent, effectiveDate, onSelect }) => {
  const { t } = useTranslation();
  return (
    <Card testID={`plan:${plan.id}`} isHighlighted={isCurrent} onPress={onSelect}>
      <Row align="flex-start">
        <IconTile icon={ICONS[plan.type]} />
        <Column gap={2} fill>
          <Row wrap gap={4} justify="space-between">
            <Text variant="heading">{plan.name}</Text>
            {isCurrent && <Badge tone="success" icon="check" label={t('plans.current')} />}
            {effectiveDate !== undefined && (
              <Badge
                icon="clock"
                label={t('plans.from', { date: formatDate(effectiveDate, 'D MMM') })}
              />
            )}
            {onSelect && <Icon name="chevron-right" size={18} color="textSecondary" />}
          </Row>
          <Text weight="semiBold" color="primary">
            {plan.rateText}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {plan.description}
          </Text>
        </Column>
      </Row>
    </Card>
  );
};
