import type { FC } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getInitials } from '../../../utils/text';
import { brandColors } from '../../theme';
import { Text } from '../common';

interface Props {
  name: string;
  logoUri: string | null;
  accentColor: string;
  size: number;
  /** Draws the initials in the accent colour on white, for use on that colour. */
  isInverted?: boolean;
}

/** The partner's logo, or the app's initials without one. */
export const AppIcon: FC<Props> = ({ name, logoUri, accentColor, size, isInverted }) => {
  const shape = { width: size, height: size, borderRadius: size * 0.26 };
  const white = brandColors.onGradient;
  if (logoUri !== null) {
    return (
      <Image
        aria-hidden
        source={{ uri: logoUri }}
        resizeMode="contain"
        style={[shape, { backgroundColor: white }]}
      />
    );
  }
  const [color, backgroundColor] = isInverted ? [accentColor, white] : [white, accentColor];
  return (
    <View aria-hidden style={[styles.icon, shape, { backgroundColor }]}>
      <Text
        weight="extraBold"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.38, lineHeight: size * 0.54 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ icon: { alignItems: 'center', justifyContent: 'center' } });
