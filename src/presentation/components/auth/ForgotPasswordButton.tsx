import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../common';

export const ForgotPasswordButton: FC<{ email: string }> = ({ email }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      label={t('auth.forgotPassword')}
      onPress={() => navigation.navigate('PasswordReset', { email })}
    />
  );
};
