import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requestLimits } from '../../../data/api';
import { useTextRules } from '../../hooks/useTextRules';
import { fonts } from '../../theme';
import { PasswordField, TextField } from '../forms';
import type { TextFieldProps } from '../forms/TextField';

type Props<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'label' | 'rules'>;

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
const CODE_PATTERN = /^[\s-]*(\d[\s-]*){6}$/;

const createPatternRules = (value: RegExp, message: string) => ({
  required: message,
  pattern: { value, message },
});

export const EmailField = <Values extends FieldValues>(props: Props<Values>) => {
  const { t } = useTranslation();
  return (
    <TextField
      rules={createPatternRules(EMAIL_PATTERN, t('auth.emailInvalid'))}
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export const MailedCodeField = <Values extends FieldValues>(props: Props<Values>) => {
  const { t } = useTranslation();
  return (
    <TextField
      rules={createPatternRules(CODE_PATTERN, t('auth.code.invalid'))}
      label={t('auth.code.label')}
      hint={t('auth.code.hint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.code}
      {...props}
    />
  );
};

/** `isNew` shows the password rules and lets the password manager suggest one. */
export const AccountPasswordField = <Values extends FieldValues>({
  isNew,
  ...props
}: Props<Values> & { label: string; isNew?: boolean }) => {
  const { t } = useTranslation();
  const getTextRules = useTextRules();
  return (
    <PasswordField
      rules={getTextRules(
        requestLimits.CredentialsRequest.password,
        t(isNew ? 'auth.newPasswordRequired' : 'auth.passwordRequired'),
      )}
      hint={isNew ? t('auth.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 26, letterSpacing: 10, textAlign: 'center' },
});
