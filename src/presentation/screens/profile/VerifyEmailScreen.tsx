import { useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useRequestEmailCodeMutation,
  useVerifyEmailMutation,
  type MailedCodeRequest,
} from '../../../data/api';
import { MailedCodeField } from '../../components/auth/fields';
import { IconIntro } from '../../components/auth/IconIntro';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { showToast, TextButton } from '../../components/common';
import { SubmitButton } from '../../components/forms';
import { FormScrollView, Screen, StackHeader } from '../../components/layout';
import { useAccount } from '../../hooks/useAccount';
import { useSubmit } from '../../hooks/useSubmit';

/** It sends no code on opening, which would void the one mailed at registration. */
export const VerifyEmailScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAccount();
  const [requestEmailCode] = useRequestEmailCodeMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const [hasCode, setHasCode] = useState(false);
  const form = useForm<MailedCodeRequest>({ defaultValues: { code: '' } });
  const requestCode = () => requestEmailCode().unwrap();
  const submitRequest = useSubmit(form, () => requestCode().then(() => setHasCode(true)));
  const skipRequest = () => {
    form.clearErrors();
    setHasCode(true);
  };
  const submitCode = useSubmit(form, async mailedCodeRequest => {
    await verifyEmail({ mailedCodeRequest }).unwrap();
    showToast(t('profile.verification.done'));
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <SubmitButton
          control={form.control}
          label={t(hasCode ? 'profile.verification.submit' : 'auth.code.request')}
          onPress={hasCode ? submitCode : submitRequest}
        />
      }
    >
      <FormScrollView>
        <IconIntro
          icon="mail-check"
          title={t(hasCode ? 'auth.code.title' : 'profile.verification.title')}
          message={t(hasCode ? 'auth.code.sentTo' : 'profile.verification.message', { email })}
        />
        {hasCode ? (
          <>
            <MailedCodeField control={form.control} name="code" onSubmitEditing={submitCode} />
            <ResendCodeButton requestCode={requestCode} />
          </>
        ) : (
          <TextButton label={t('auth.code.alreadyReceived')} onPress={skipRequest} />
        )}
      </FormScrollView>
    </Screen>
  );
};
