import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Breakdown, CurrencyBreakdown } from '../../../data/api';
import { formatDateRange } from '../../../domain/dates';
import { formatCompactMoney, formatMoney } from '../../../domain/money';
import { getChangePercent } from '../../../domain/numbers';
import { useAccount } from '../../hooks/useAccount';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { radius, TOUCH_TARGET } from '../../theme';
import { STACKED_CHART_HEIGHT, StackedBarChart } from '../charts/StackedBarChart';
import { Swatch } from '../charts/Swatch';
import { AnimatedMoney, Card, Column, Row, Text } from '../common';
import { ChangeBadge } from '../performance/ChangeBadge';
import { SkeletonBlock } from '../skeletons';
import { BreakdownRows } from './BreakdownRows';
import { createBreakdownView, formatBucketDate, type Series } from './breakdownView';
import { CurrencyPicker } from './CurrencyPicker';

interface Props {
  breakdown: Breakdown;
  /** One of `breakdown.currencies`. */
  shown: CurrencyBreakdown;
  onCurrencyChange(currency: string): void;
  groupByTabs: ReactNode;
}

const Comparison: FC<Pick<Props, 'breakdown' | 'shown'>> = props => {
  const { t } = useTranslation();
  const { currentDate } = useAccount().programme;
  const { total, previousTotal } = props.shown;
  const changePercent = getChangePercent(Number(total), Number(previousTotal));
  const range = formatDateRange(props.breakdown.previousPeriod, currentDate);
  return (
    changePercent !== null && (
      <Row gap={6}>
        <ChangeBadge changePercent={changePercent} />
        <Text variant="caption" color="textSecondary">
          {t('earnings.comparison', { range })}
        </Text>
      </Row>
    )
  );
};

const Legend: FC<{ series: Series[] }> = ({ series }) => (
  <Row wrap justify="center" style={styles.legend}>
    {series.map(({ key, name, color }) => (
      <Row key={key} gap={5}>
        <Swatch color={color} />
        <Text variant="caption" color="textSecondary">
          {name}
        </Text>
      </Row>
    ))}
  </Row>
);

export const BreakdownCard: FC<Props> = ({ breakdown, shown, ...props }) => {
  const { t } = useTranslation();
  const { period, granularity, groupBy, currencies } = breakdown;
  const periodLabel = usePeriodLabel()(period);
  const { currency } = shown;
  const total = { currency, amount: shown.total };
  const { series, bars, rows } = createBreakdownView(t, breakdown, shown);
  const bestBucket = shown.series.reduce((best, bucket) =>
    Number(bucket.total) > Number(best.total) ? bucket : best,
  );

  return (
    <Card>
      <Column gap={2}>
        <Row gap={8} align="flex-start">
          <Column fill gap={0}>
            <Text variant="secondary" color="textSecondary">
              {t('earnings.total', { period: periodLabel })}
            </Text>
            <AnimatedMoney testID="earnings-total" money={total} />
          </Column>
          <CurrencyPicker
            currencies={currencies.map(item => item.currency)}
            value={currency}
            onChange={props.onCurrencyChange}
          />
        </Row>
        <Comparison breakdown={breakdown} shown={shown} />
      </Column>
      <StackedBarChart
        key={[period.from, period.to, currency].join()}
        bars={bars}
        formatTick={value => formatCompactMoney({ currency, amount: String(value) })}
        summary={t(`earnings.chartSummary.${granularity}`, {
          period: periodLabel,
          total: formatMoney(total),
          bestDate: formatBucketDate(bestBucket.date, granularity),
          bestAmount: formatMoney({ currency, amount: bestBucket.total }),
        })}
      />
      {props.groupByTabs}
      {groupBy === 'period' && <Legend series={series} />}
      <BreakdownRows key={groupBy} rows={rows} />
    </Card>
  );
};

const SKELETON_BAR_FRACTIONS = [0.3, 0.45, 0.25, 0.6, 0.5, 0.75, 0.4, 0.65, 0.9, 0.7];

export const BreakdownSkeleton: FC = () => (
  <Card>
    <SkeletonBlock width="40%" height={12} />
    <SkeletonBlock width="55%" height={34} />
    <Row align="flex-end" justify="space-between" gap={0} style={styles.skeletonChart}>
      {SKELETON_BAR_FRACTIONS.map(fraction => (
        <SkeletonBlock key={fraction} width="7%" height={fraction * STACKED_CHART_HEIGHT} />
      ))}
    </Row>
    <SkeletonBlock height={TOUCH_TARGET} borderRadius={radius.pill} />
    {[0, 1, 2].map(index => (
      <SkeletonBlock key={index} height={18} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  legend: { rowGap: 4 },
  skeletonChart: { height: STACKED_CHART_HEIGHT },
});
