import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../../utils/text';
import { TOUCH_TARGET, useTheme } from '../../theme';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
  variant?: 'solid' | 'tinted';
}

export const Avatar: FC<Props> = ({ name, size = TOUCH_TARGET, variant = 'solid' }) => {
  const { colors } = useTheme();
  const backgroundColor = variant === 'solid' ? colors.text : colors.primaryTint;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text
        weight="bold"
        color={variant === 'solid' ? 'background' : 'primary'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
