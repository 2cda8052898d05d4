import { useIsFocused } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackHandler } from '../../hooks/useBackHandler';
import { IconButton } from '../common';
import { HeaderRow } from '../layout';

/** The header of a screen's later step. Back returns to the previous step, not the last screen. */
export const StepBackHeader: FC<{ onBack(): void }> = ({ onBack }) => {
  const { t } = useTranslation();
  useBackHandler(useIsFocused(), onBack);
  return (
    <HeaderRow>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
    </HeaderRow>
  );
};
