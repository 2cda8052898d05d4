import type { FC } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { GAP } from '../../theme';

interface Props extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the parent's free space. */
  fill?: boolean;
}

export const Column: FC<Props> = ({ gap = GAP, align, justify, wrap, fill, style, ...props }) => (
  <View
    {...props}
    style={[
      { gap, alignItems: align, justifyContent: justify },
      wrap && styles.wrap,
      fill && styles.fill,
      style,
    ]}
  />
);

export const Row: FC<Props> = ({ align = 'center', style, ...props }) => (
  <Column align={align} {...props} style={[styles.row, style]} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
