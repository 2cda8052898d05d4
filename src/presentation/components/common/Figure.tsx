import type { FC } from 'react';
import { View } from 'react-native';
import { formatMoney, type Money } from '../../../domain/money';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { typography } from '../../theme';
import { Text, type Props as TextProps } from './Text';

type Props = Pick<TextProps, 'color' | 'align' | 'testID'> & {
  variant?: 'display' | 'title' | 'metric';
};

/** The advance of a bold Noto Sans digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.59;

/** A large figure on one line. It shrinks to its container's width, so it is never cut. */
export const Figure: FC<Props & { text: string; finalText?: string }> = ({
  text,
  finalText = text,
  variant = 'display',
  ...props
}) => {
  const [width, handleLayout] = useLayoutWidth();
  const { fontSize } = typography[variant];
  const fittingSize = width > 0 ? width / (finalText.length * DIGIT_WIDTH) : fontSize;
  return (
    <View onLayout={handleLayout}>
      <Text
        {...props}
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize: Math.min(fontSize, fittingSize) }}
      >
        {text}
      </Text>
    </View>
  );
};

/** A total that counts up once. */
export const AnimatedMoney: FC<Props & { money: Money }> = ({ money, ...props }) => {
  const progress = useEntranceProgress();
  const decimalPlaces = money.amount.split('.')[1]?.length ?? 0;
  const amount =
    progress < 1 ? (Number(money.amount) * progress).toFixed(decimalPlaces) : money.amount;
  return (
    <Figure {...props} text={formatMoney({ ...money, amount })} finalText={formatMoney(money)} />
  );
};
