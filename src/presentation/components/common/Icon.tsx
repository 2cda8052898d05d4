import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static';
import type { FC } from 'react';
import { useTheme, type ColorName } from '../../theme';

export type IconName = LucideIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from the theme's fixed palettes; it overrides `color`. */
  fixedColor?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon: FC<Props> = ({ name, size = 20, color = 'text', fixedColor }) => {
  const { colors } = useTheme();
  return <Lucide aria-hidden name={name} size={size} color={fixedColor ?? colors[color]} />;
};
