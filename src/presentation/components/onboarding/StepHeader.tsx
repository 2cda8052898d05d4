import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { IconButton, Row, Text } from '../common';
import { HeaderRow } from '../layout';

interface Props {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
}

/** On the first step there is nothing to go back to, so the button signs out. */
export const StepHeader: FC<Props> = ({ stepIndex, stepCount, onBack }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFirstStep = stepIndex === 0;
  return (
    <HeaderRow>
      <IconButton
        icon={isFirstStep ? 'log-out' : 'chevron-left'}
        label={t(isFirstStep ? 'common.signOut' : 'common.back')}
        onPress={onBack}
      />
      <Row gap={6} fill style={styles.track}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
      <Text variant="secondary" color="textSecondary">
        {t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      </Text>
    </HeaderRow>
  );
};

const useStyles = createStyleHook(colors => ({
  track: { marginHorizontal: 4 },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
