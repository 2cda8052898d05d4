import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { formatChange } from '../../../domain/numbers';
import { Card } from './Card';
import { Figure } from './Figure';
import { Column, Row } from './Flex';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** The change against the previous period. */
  changePercent?: number | null;
  note?: string;
  onPress?(): void;
}

/** Shares a row equally with its siblings. */
export const StatTile: FC<Props> = ({ label, value, changePercent, note, onPress }) => (
  <Card testID={`stat:${label}`} onPress={onPress} style={styles.tile}>
    <Text variant="secondary" color="textSecondary">
      {label}
    </Text>
    <Row gap={4}>
      <Column fill>
        <Figure variant="metric" text={value} />
      </Column>
      {typeof changePercent === 'number' && (
        <Text
          variant="caption"
          weight="semiBold"
          color={changePercent > 0 ? 'success' : changePercent < 0 ? 'danger' : 'textSecondary'}
        >
          {formatChange(changePercent)}
        </Text>
      )}
    </Row>
    {note ? (
      <Text variant="caption" color="textSecondary">
        {note}
      </Text>
    ) : null}
  </Card>
);

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: 2, paddingHorizontal: 14, paddingVertical: 12 },
});
