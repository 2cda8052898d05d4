import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, radius } from '../../theme';
import { Card, Column, Row, RowGroup } from '../common';
import { SkeletonBlock } from './Skeleton';

const TextLines: FC = () => (
  <Column gap={8} fill>
    <SkeletonBlock width="45%" height={14} />
    <SkeletonBlock width="75%" height={12} />
  </Column>
);

const IconAndText: FC = () => (
  <>
    <SkeletonBlock width={40} height={40} borderRadius={radius.input} />
    <TextLines />
  </>
);

/** The shape of a `RowGroup`. */
export const RowsSkeleton: FC<{ count?: number }> = ({ count = 4 }) => (
  <RowGroup>
    {Array.from({ length: count }, (_, index) => (
      <Row key={index} style={styles.row}>
        <IconAndText />
      </Row>
    ))}
  </RowGroup>
);

/** The shape of a list of cards. */
export const CardsSkeleton: FC<{ count?: number }> = ({ count = 5 }) =>
  Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Row>
        <IconAndText />
      </Row>
    </Card>
  ));

/** The shape of two `StatTile`s. */
export const TilesSkeleton: FC = () => (
  <Row>
    {[0, 1].map(index => (
      <Card key={index} style={styles.tile}>
        <SkeletonBlock width="70%" height={12} />
        <SkeletonBlock width="40%" height={20} />
      </Card>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: GAP },
  tile: { flex: 1, gap: 8 },
});
