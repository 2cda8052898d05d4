import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '../charts/Swatch';
import { Row, Text, TextButton } from '../common';
import type { BreakdownRow } from './breakdownView';

const COLLAPSED_ROW_COUNT = 6;
/** Up to this many rows are all shown, since a button that hides one or two saves no space. */
const MAX_UNCOLLAPSED_ROW_COUNT = 8;
/** A breakdown by link can have a thousand rows, so they are mounted in batches. */
const BATCH_SIZE = 100;

export const BreakdownRows: FC<{ rows: BreakdownRow[] }> = ({ rows }) => {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const isCollapsible = rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const shownRows = isCollapsible ? rows.slice(0, rowLimit) : rows;
  const nextBatchSize = Math.min(rows.length - rowLimit, BATCH_SIZE);
  return (
    <View>
      {shownRows.map(row => (
        <Row key={row.key} accessible testID="breakdown-row" gap={10} style={styles.row}>
          {row.color && <Swatch color={row.color} />}
          <Row fill gap={6} align="baseline">
            <Text>{row.name}</Text>
            {row.shareText && (
              <Text variant="secondary" color="textSecondary" style={styles.figure}>
                {row.shareText}
              </Text>
            )}
          </Row>
          <Text testID="breakdown-amount" weight="semiBold" style={styles.figure}>
            {row.amountText}
          </Text>
        </Row>
      ))}
      {isCollapsible &&
        (nextBatchSize > 0 ? (
          <TextButton
            label={t('earnings.showMore', { count: nextBatchSize })}
            onPress={() => setRowLimit(rowLimit + BATCH_SIZE)}
          />
        ) : (
          <TextButton
            label={t('earnings.showFewer')}
            onPress={() => setRowLimit(COLLAPSED_ROW_COUNT)}
          />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  figure: { flexShrink: 0 },
});
