import type { FC } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  fonts,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Takes the free space of a row and wraps inside it. */
  fill?: boolean;
}

const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'metric'];

export const Text: FC<Props> = ({
  variant = 'body',
  color = 'text',
  weight,
  align,
  fill,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : undefined}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        fill && styles.fill,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
