import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSession } from '../../../data/session/sessionThunks';
import { useAccountQuery } from '../../hooks/useAccount';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch } from '../../redux/hooks';
import { Notice, showToast } from '../common';
import { SubmitButton } from '../forms';
import { FormScrollView, PageIntro, Screen } from '../layout';
import { AccountPasswordField, MailedCodeField } from './fields';
import { ResendCodeButton } from './ResendCodeButton';
import { StepBackHeader } from './StepBackHeader';

interface Props {
  email: string;
  requestCode(): Promise<unknown>;
  onBack(): void;
}

/** The second step of a password reset, for a partner who is signed in or not. */
export const NewPasswordStep: FC<Props> = ({ email, requestCode, onBack }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const account = useAccountQuery().data;
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const submit = useSubmit(form, async values => {
    await dispatch(requestSession('/auth/password/reset', { email, ...values }));
    showToast(t('auth.passwordChanged'));
    if (account) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<StepBackHeader onBack={onBack} />}
      footer={
        <SubmitButton
          isEnabledOffline
          control={form.control}
          label={t('auth.reset.submit')}
          onPress={submit}
        />
      }
    >
      <FormScrollView>
        <PageIntro
          title={t('auth.code.title')}
          message={t(account ? 'auth.code.sentTo' : 'auth.reset.sentIfKnown', { email })}
        />
        <MailedCodeField
          control={form.control}
          name="code"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <AccountPasswordField
          isNew
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          onSubmitEditing={submit}
        />
        {!account?.emailVerified && <Notice message={t('auth.reset.unverifiedEffect')} />}
        <ResendCodeButton requestCode={requestCode} />
      </FormScrollView>
    </Screen>
  );
};
