import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TONES, useTheme, type Tone } from '../../theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge: FC<Props> = ({ label, tone = 'primary', icon }) => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" weight="semiBold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radius.pill },
});
