import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppTemplate } from '../../../data/api';
import { darkColors, GUTTER, lightColors, radius } from '../../theme';
import { Column, Gradient, Row, Text } from '../common';
import { AppIcon } from './AppIcon';
import { AppScreenSketch, SKETCH_WIDTH } from './AppScreenSketch';

interface Props {
  template: AppTemplate;
  name: string;
  logoUri: string | null;
}

const BEZEL_WIDTH = 5;
const SCREEN_PADDING = 10;

/** The branded app's icon beside its home screen. */
export const AppPreview: FC<Props> = ({ template: { accentColor, layout }, name, logoUri }) => {
  const { t } = useTranslation();
  const icon = { name, logoUri, accentColor };
  return (
    <Row
      accessible
      role="img"
      aria-label={t('toolkit.whiteLabel.preview', { name })}
      style={styles.backdrop}
    >
      <Gradient colors={[darkColors.background, accentColor]} />
      <Column gap={8} align="center" fill>
        <AppIcon {...icon} size={68} isInverted />
        <Text
          variant="secondary"
          weight="semiBold"
          color="onGradient"
          align="center"
          allowFontScaling={false}
          numberOfLines={2}
          style={styles.iconLabel}
        >
          {name}
        </Text>
      </Column>
      <Column gap={8} style={styles.phone}>
        <View style={styles.island} />
        <Row gap={7}>
          <AppIcon {...icon} size={24} />
          <Text
            variant="caption"
            weight="bold"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.title}
          >
            {name}
          </Text>
        </Row>
        <AppScreenSketch layout={layout} accentColor={accentColor} />
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    paddingLeft: GUTTER,
    paddingRight: 24,
    borderRadius: radius.gradientCard,
    overflow: 'hidden',
    backgroundColor: darkColors.background,
  },
  iconLabel: { alignSelf: 'stretch' },
  phone: {
    width: SKETCH_WIDTH + 2 * (SCREEN_PADDING + BEZEL_WIDTH),
    marginTop: GUTTER,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 6,
    borderWidth: BEZEL_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderColor: darkColors.background,
    backgroundColor: lightColors.surface,
  },
  island: {
    alignSelf: 'center',
    width: 42,
    height: 10,
    borderRadius: 5,
    backgroundColor: darkColors.background,
  },
  title: { color: lightColors.text },
});
