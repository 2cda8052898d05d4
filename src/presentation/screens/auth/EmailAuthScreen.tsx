import { useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestLimits, type CredentialsRequest } from '../../../data/api';
import { requestSession } from '../../../data/session/sessionThunks';
import { SegmentedControl } from '../../components/common';
import { PasswordField, SubmitButton, TextField } from '../../components/forms';
import { FormScrollView, PageIntro, Screen, StackHeader } from '../../components/layout';
import { useSubmit } from '../../hooks/useSubmit';
import { useTextRules } from '../../hooks/useTextRules';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

const MODES = ['register', 'signIn'] as const;
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

export const EmailAuthScreen: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getTextRules = useTextRules();
  const hasSessionExpired = useAppSelector(state => state.session.hasExpired);
  const [mode, setMode] = useState<(typeof MODES)[number]>(
    hasSessionExpired ? 'signIn' : 'register',
  );
  const form = useForm<CredentialsRequest>({ defaultValues: { email: '', password: '' } });
  const submit = useSubmit(form, credentials =>
    dispatch(requestSession(mode === 'register' ? '/auth/register' : '/auth/login', credentials)),
  );

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <SubmitButton
          isEnabledOffline
          control={form.control}
          label={t(`auth.${mode}.submit`)}
          onPress={submit}
        />
      }
    >
      <FormScrollView>
        <PageIntro title={t(`auth.${mode}.title`)} message={t(`auth.${mode}.message`)} />
        <SegmentedControl
          label={t('auth.modeLabel')}
          options={MODES.map(value => ({ value, label: t(`auth.${value}.tab`) }))}
          value={mode}
          onChange={value => {
            form.clearErrors();
            setMode(value);
          }}
        />
        <TextField
          control={form.control}
          name="email"
          rules={{
            required: t('auth.emailInvalid'),
            pattern: { value: EMAIL_PATTERN, message: t('auth.emailInvalid') },
          }}
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          rules={getTextRules(
            requestLimits.CredentialsRequest.password,
            t('auth.passwordRequired'),
          )}
          label={t('auth.password')}
          hint={mode === 'register' ? t('auth.passwordHint') : undefined}
          autoComplete={mode === 'register' ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </FormScrollView>
    </Screen>
  );
};
