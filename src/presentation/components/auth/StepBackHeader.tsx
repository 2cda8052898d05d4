import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackHandler } from '../../hooks/useBackHandler';
import { IconButton } from '../common';
import { HeaderRow } from '../layout';

/** The header of a screen's later step. Back returns to the previous step, not the last screen. */
export const StepBackHeader: FC<{ onBack(): void }> = ({ onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useBackHandler(useIsFocused(), onBack);

  // The iOS back swipe would close the whole screen and lose the previous step's input.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <HeaderRow>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
    </HeaderRow>
  );
};
