import { useState, type FC } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CredentialsRequest } from '../../../data/api';
import { requestSession } from '../../../data/session/sessionThunks';
import { AccountPasswordField, EmailField } from '../../components/auth/fields';
import { ForgotPasswordButton } from '../../components/auth/ForgotPasswordButton';
import { SegmentedControl } from '../../components/common';
import { SubmitButton } from '../../components/forms';
import { FormScrollView, PageIntro, Screen, StackHeader } from '../../components/layout';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

const MODES = ['register', 'signIn'] as const;

export const EmailAuthScreen: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSessionExpired = useAppSelector(state => state.session.hasExpired);
  const [mode, setMode] = useState<(typeof MODES)[number]>(
    hasSessionExpired ? 'signIn' : 'register',
  );
  const form = useForm<CredentialsRequest>({ defaultValues: { email: '', password: '' } });
  const email = useWatch({ control: form.control, name: 'email' });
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
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <AccountPasswordField
          isNew={mode === 'register'}
          control={form.control}
          name="password"
          label={t('auth.password')}
          onSubmitEditing={submit}
        />
        {mode === 'signIn' && <ForgotPasswordButton email={email} />}
      </FormScrollView>
    </Screen>
  );
};
