import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

/** The colour key of a chart series. */
export const Swatch: FC<{ color: ColorName }> = ({ color }) => (
  <View style={[styles.swatch, { backgroundColor: useTheme().colors[color] }]} />
);

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
