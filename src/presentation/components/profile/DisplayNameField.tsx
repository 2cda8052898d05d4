import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestLimits } from '../../../data/api';
import { useTextRules } from '../../hooks/useTextRules';
import { TextField, type TextFieldProps } from '../forms/TextField';

export const DisplayNameField = <Values extends FieldValues>(
  props: Pick<TextFieldProps<Values>, 'control' | 'name'>,
) => {
  const { t } = useTranslation();
  const getTextRules = useTextRules();
  return (
    <TextField
      {...props}
      rules={getTextRules(
        requestLimits.ProfileChangesRequest.displayName,
        t('onboarding.identity.nameRequired'),
      )}
      label={t('onboarding.identity.name')}
      placeholder={t('onboarding.identity.namePlaceholder')}
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
    />
  );
};
