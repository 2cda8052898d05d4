import type { TFunction } from 'i18next';
import type { Breakdown, CommissionType, CurrencyBreakdown, Granularity } from '../../../data/api';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatPercent } from '../../../domain/numbers';
import type { ColorName } from '../../theme';
import type { StackedBar } from '../charts/stackedBar';

export interface Series {
  /** Null is the sum of the groups that have no series of their own. */
  key: string | null;
  name: string;
  color: ColorName;
}

export interface BreakdownRow {
  key: string;
  name: string;
  /** Undefined for a row that is a whole bar. */
  color?: ColorName;
  shareText?: string;
  amountText: string;
}

export interface BreakdownView {
  series: Series[];
  bars: StackedBar[];
  rows: BreakdownRow[];
}

const SERIES_COLORS: ColorName[] = ['series1', 'series2', 'series3', 'series4'];
const OTHER_GROUPS_COLOR: ColorName = 'controlBorder';
/** A type's index here fixes its colour and stacking order, whatever its amount. */
const COMMISSION_TYPES: CommissionType[] = ['revshare', 'turnover', 'cpa', 'network'];
const NO_LINK_KEY = 'none';
const DATE_FORMATS = {
  day: { title: 'ddd D MMM YYYY', axis: 'D MMM' },
  month: { title: 'MMMM YYYY', axis: 'MMM' },
};

const getSeriesColor = (index: number): ColorName => SERIES_COLORS[index] ?? OTHER_GROUPS_COLOR;

export const formatBucketDate = (date: string, granularity: Granularity): string =>
  formatDate(date, DATE_FORMATS[granularity].title);

/** Turns one currency of a breakdown into what the chart, its legend and the rows show. */
export const createBreakdownView = (
  t: TFunction,
  { groupBy, granularity }: Pick<Breakdown, 'groupBy' | 'granularity'>,
  { currency, total, groups, segmentKeys, series: buckets }: CurrencyBreakdown,
): BreakdownView => {
  const formatAmount = (amount: string) => formatMoney({ currency, amount });
  const groupNames = new Map(groups.map(group => [group.groupKey, group.name]));
  const getGroupName = (key: string) =>
    groupBy === 'link' && key === NO_LINK_KEY ? t('earnings.noLink') : (groupNames.get(key) ?? key);

  const series: Series[] =
    groupBy === 'type' || groupBy === 'period'
      ? COMMISSION_TYPES.map((type, index) => ({
          key: type,
          name: t(`earnings.commissionTypes.${type}`),
          color: getSeriesColor(index),
        })).filter(({ key }) => segmentKeys.includes(key))
      : segmentKeys.map((key, index) =>
          key === null
            ? { key, name: t('earnings.otherGroups'), color: OTHER_GROUPS_COLOR }
            : { key, name: getGroupName(key), color: getSeriesColor(index) },
        );

  const bars = buckets.map(bucket => ({
    title: formatBucketDate(bucket.date, granularity),
    axisLabel: formatDate(bucket.date, DATE_FORMATS[granularity].axis),
    totalText: formatAmount(bucket.total),
    segments: series.flatMap(({ key, name, color }) =>
      bucket.segments
        .filter(segment => segment.groupKey === key)
        .map(({ amount }) => ({
          name,
          color,
          value: Number(amount),
          valueText: formatAmount(amount),
        })),
    ),
  }));

  // Beside a negative row, the others would be more than 100% of the total.
  const hasShares = Number(total) > 0 && groups.every(group => Number(group.amount) >= 0);
  const rows = groups.map(({ groupKey, amount }): BreakdownRow => {
    const row = {
      key: groupKey,
      amountText: formatAmount(amount),
      shareText: hasShares ? formatPercent((100 * Number(amount)) / Number(total)) : undefined,
    };
    if (groupBy === 'period') {
      return { ...row, name: formatBucketDate(groupKey, granularity) };
    }
    const ownSeries = series.find(({ key }) => key === groupKey);
    return {
      ...row,
      name: ownSeries?.name ?? getGroupName(groupKey),
      color: ownSeries?.color ?? OTHER_GROUPS_COLOR,
    };
  });

  return { series, bars, rows };
};
