import { useIsFocused } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInOptions } from '../../components/auth/SignInOptions';
import { StreamsIllustration } from '../../components/auth/StreamsIllustration';
import { Column, Gradient, Logo, Row, Text } from '../../components/common';
import { RiskFooter } from '../../components/compliance/RiskFooter';
import { brandColors, createStyleHook, GAP, radius } from '../../theme';

export const WelcomeScreen: FC = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.hero, { paddingTop: insets.top + 28 }]}>
        <Gradient colors={brandColors.gradient} />
        <Column style={styles.heroText}>
          <Row gap={8} style={styles.brand}>
            <Logo size={36} color={brandColors.onGradient} />
            <Text variant="metric" color="onGradient">
              {t('common.appName')}
            </Text>
          </Row>
          <Text role="heading" variant="title" color="onGradient" style={styles.headline}>
            {t('auth.welcome.headline')}
          </Text>
          <Text color="onGradientSecondary">{t('auth.welcome.tagline')}</Text>
        </Column>
        <View style={styles.illustration}>
          <View style={styles.illustrationBounds}>
            <StreamsIllustration />
          </View>
        </View>
      </View>
      <Column gap={10} style={[styles.actions, { paddingBottom: insets.bottom + GAP }]}>
        <SignInOptions />
        <View style={styles.footer}>
          <RiskFooter />
        </View>
      </Column>
    </ScrollView>
  );
};

const useStyles = createStyleHook(colors => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingBottom: radius.sheet, backgroundColor: brandColors.gradient[0] },
  heroText: { paddingHorizontal: 24 },
  brand: { marginBottom: 32 },
  headline: { fontSize: 30, lineHeight: 38, letterSpacing: -0.8 },
  illustration: { flexGrow: 1, minHeight: 90 },
  illustrationBounds: { position: 'absolute', inset: 0 },
  actions: {
    marginTop: -radius.sheet,
    paddingHorizontal: 20,
    paddingTop: 24,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  footer: { marginTop: 8 },
}));
