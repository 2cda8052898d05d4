import { useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestPasswordResetMutation, type EmailRequest } from '../../../data/api';
import { EmailField } from '../../components/auth/fields';
import { IconIntro } from '../../components/auth/IconIntro';
import { NewPasswordStep } from '../../components/auth/NewPasswordStep';
import { TextButton } from '../../components/common';
import { SubmitButton } from '../../components/forms';
import { FormScrollView, Screen, StackHeader } from '../../components/layout';
import { useAccountQuery } from '../../hooks/useAccount';
import { useSubmit } from '../../hooks/useSubmit';
import { useRouteParams } from '../../navigation/types';

export const PasswordResetScreen: FC = () => {
  const { t } = useTranslation();
  const account = useAccountQuery().data;
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [hasCode, setHasCode] = useState(false);
  const form = useForm<EmailRequest>({ defaultValues: useRouteParams<'PasswordReset'>() });
  const requestCode = () => requestPasswordReset({ emailRequest: form.getValues() }).unwrap();
  const submit = useSubmit(form, () => requestCode().then(() => setHasCode(true)));

  if (hasCode) {
    return (
      <NewPasswordStep
        email={form.getValues('email').trim()}
        requestCode={requestCode}
        onBack={() => setHasCode(false)}
      />
    );
  }
  return (
    <Screen
      header={<StackHeader />}
      footer={
        <SubmitButton
          isEnabledOffline
          control={form.control}
          label={t('auth.code.request')}
          onPress={submit}
        />
      }
    >
      <FormScrollView>
        <IconIntro
          icon="key-round"
          title={t(account?.hasPassword === false ? 'auth.reset.firstTitle' : 'auth.reset.title')}
          message={t('auth.reset.message')}
        />
        <EmailField
          control={form.control}
          name="email"
          readOnly={account !== undefined}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        <TextButton
          label={t('auth.code.alreadyReceived')}
          onPress={form.handleSubmit(() => setHasCode(true))}
        />
      </FormScrollView>
    </Screen>
  );
};
