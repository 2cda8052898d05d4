import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PasswordRequest } from '../../../data/api';
import { reauthenticateWithPassword } from '../../../data/session/passwordThunks';
import { useAccount } from '../../hooks/useAccount';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch } from '../../redux/hooks';
import { ErrorNotice } from '../common';
import { SubmitButton } from '../forms';
import { FormScrollView, Screen } from '../layout';
import { AccountPasswordField } from './fields';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { IconIntro } from './IconIntro';
import { ProviderButtons } from './ProviderButtons';
import { StepBackHeader } from './StepBackHeader';
import { useOauth } from './useOauth';

interface Props {
  /** Says what happens once the partner has signed in again. */
  message: string;
  onSuccess(): void;
  onCancel(): void;
}

/** Asks for the password or a linked provider, in place of the form that needs it. */
export const ReauthenticationStep: FC<Props> = ({ message, onSuccess, onCancel }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email, hasPassword, providers } = useAccount();
  const flow = useOauth('reauthenticate', onSuccess);
  const form = useForm<PasswordRequest>({ defaultValues: { password: '' } });
  const submit = useSubmit(form, async values => {
    await dispatch(reauthenticateWithPassword(values));
    onSuccess();
  });

  return (
    <Screen
      header={<StepBackHeader onBack={onCancel} />}
      footer={
        hasPassword && (
          <SubmitButton
            control={form.control}
            label={t('auth.reauthentication.submit')}
            onPress={submit}
          />
        )
      }
    >
      <FormScrollView>
        <IconIntro icon="shield-check" title={t('auth.reauthentication.title')} message={message} />
        {hasPassword && (
          <>
            <AccountPasswordField
              control={form.control}
              name="password"
              label={t('auth.password')}
              autoFocus
              onSubmitEditing={submit}
            />
            <ForgotPasswordButton email={email} />
          </>
        )}
        {flow.errorMessage !== null && <ErrorNotice message={flow.errorMessage} />}
        <ProviderButtons providers={providers} flow={flow} />
      </FormScrollView>
    </Screen>
  );
};
