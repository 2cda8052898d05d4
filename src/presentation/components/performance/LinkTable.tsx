import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LinkResult } from '../../../data/api';
import { formatCompactNumber, formatCount } from '../../../domain/numbers';
import { GUTTER, TOUCH_TARGET, useTheme, type Tone } from '../../theme';
import { Badge, Icon, Row, Text, Touchable } from '../common';
import { findMoney, formatNarrowMoney } from './kpiFigures';
import {
  getLinkFlag,
  getMetricValue,
  LINK_METRICS,
  toggleSort,
  type LinkFlag,
  type LinkMetric,
  type LinkSort,
} from './linkComparison';

const FLAG_TONES: Record<LinkFlag, Tone> = {
  noSignups: 'danger',
  noDeposits: 'warning',
  idle: 'neutral',
};
const COMPACT_COUNT_THRESHOLD = 100_000;
/** Five columns share one line, so their text cannot follow the largest system sizes. */
const CELL_TEXT = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 };

const formatCell = (link: LinkResult, metric: LinkMetric, currency: string): string => {
  if (metric === 'earnings') {
    return formatNarrowMoney(findMoney(link.earnings, currency));
  }
  const count = link[metric];
  return count < COMPACT_COUNT_THRESHOLD ? formatCount(count) : formatCompactNumber(count);
};

export const LinkTableHeader: FC<{ sort: LinkSort; onChange(sort: LinkSort): void }> = ({
  sort,
  onChange,
}) => {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.header}>
      {LINK_METRICS.map(metric => {
        const isSorted = metric === sort.metric;
        const labelKey = isSorted
          ? (`performance.compare.sorted.${sort.direction}` as const)
          : 'performance.compare.sortBy';
        return (
          <Touchable
            key={metric}
            aria-label={t(labelKey, { metric: t(`performance.compare.metrics.${metric}`) })}
            onPress={() => onChange(toggleSort(sort, metric))}
            style={[styles.headerCell, columnStyles[metric]]}
          >
            <Text {...CELL_TEXT} variant="tab" color={isSorted ? 'primary' : 'textSecondary'}>
              {t(`performance.compare.columns.${metric}`)}
            </Text>
            {isSorted && (
              <Icon
                name={sort.direction === 'descending' ? 'arrow-down' : 'arrow-up'}
                size={11}
                color="primary"
              />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
};

interface RowProps {
  link: LinkResult;
  currency: string;
  sortMetric: LinkMetric;
  /** The largest value of `sortMetric` among all links, which fills the row's bar. */
  maxValue: number;
  onPress(): void;
}

export const LinkTableRow: FC<RowProps> = ({ link, currency, sortMetric, maxValue, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const flag = getLinkFlag(link);
  const status = flag
    ? t(`performance.compare.flags.${flag}`)
    : link.archived && t('performance.linkFilter.archived');
  const spokenCells = LINK_METRICS.map(
    metric => `${t(`performance.compare.metrics.${metric}`)} ${formatCell(link, metric, currency)}`,
  );
  const sortValue = getMetricValue(link, sortMetric, currency);

  return (
    <Touchable
      testID="link-result"
      aria-label={[link.label, status, ...spokenCells].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap={8}>
        <Text weight="semiBold" fill style={styles.label}>
          {link.label}
        </Text>
        {status && <Badge tone={flag ? FLAG_TONES[flag] : 'neutral'} label={status} />}
      </Row>
      <Row gap={0}>
        {LINK_METRICS.map(metric => (
          <View key={metric} style={[styles.cell, columnStyles[metric]]}>
            <Text
              {...CELL_TEXT}
              variant="secondary"
              weight={metric === sortMetric ? 'bold' : 'regular'}
              color={getMetricValue(link, metric, currency) === 0 ? 'textSecondary' : 'text'}
            >
              {formatCell(link, metric, currency)}
            </Text>
          </View>
        ))}
      </Row>
      <View style={[styles.track, { backgroundColor: colors.muted }]}>
        {sortValue > 0 && (
          <View
            style={[
              styles.bar,
              { width: `${(100 * sortValue) / maxValue}%`, backgroundColor: colors.series1 },
            ]}
          />
        )}
      </View>
    </Touchable>
  );
};

const columnStyles = StyleSheet.create({
  clickCount: { flex: 46 },
  signupCount: { flex: 60 },
  depositorCount: { flex: 70 },
  firstTradeCount: { flex: 52 },
  earnings: { flex: 66, justifyContent: 'flex-end' },
});

const styles = StyleSheet.create({
  // The extra point is the border of the rows below.
  header: { paddingHorizontal: GUTTER + 1 },
  headerCell: { flexDirection: 'row', alignItems: 'center', gap: 1, minHeight: TOUCH_TARGET },
  row: { gap: 2, paddingVertical: 8 },
  label: { fontSize: 14 },
  cell: { flexDirection: 'row' },
  track: { height: 4, marginTop: 2, marginBottom: 3, borderRadius: 2 },
  bar: { height: 4, minWidth: 4, borderRadius: 2 },
});
