import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PasswordChangeRequest } from '../../../data/api';
import { changePassword } from '../../../data/session/passwordThunks';
import { AccountPasswordField } from '../../components/auth/fields';
import { ForgotPasswordButton } from '../../components/auth/ForgotPasswordButton';
import { Notice, showToast } from '../../components/common';
import { DiscardGuard, SubmitButton } from '../../components/forms';
import { FormScrollView, Screen, StackHeader } from '../../components/layout';
import { useAccount } from '../../hooks/useAccount';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch } from '../../redux/hooks';

export const ChangePasswordScreen: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { email } = useAccount();
  const form = useForm<PasswordChangeRequest>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = useSubmit(form, async passwords => {
    await dispatch(changePassword(passwords));
    showToast(t('auth.passwordChanged'));
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader title={t('profile.password.change')} />}
      footer={
        <SubmitButton control={form.control} label={t('auth.reset.submit')} onPress={submit} />
      }
    >
      <FormScrollView>
        <Notice icon="smartphone" message={t('profile.password.otherDevices')} />
        <AccountPasswordField
          control={form.control}
          name="currentPassword"
          label={t('profile.password.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <AccountPasswordField
          isNew
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          onSubmitEditing={submit}
        />
        <ForgotPasswordButton email={email} />
      </FormScrollView>
      <DiscardGuard control={form.control} />
    </Screen>
  );
};
