import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestLimits } from '../../../data/api';
import { IconIntro } from '../../components/auth/IconIntro';
import { ReauthenticationStep } from '../../components/auth/ReauthenticationStep';
import { useProtectedSubmit } from '../../components/auth/useProtectedSubmit';
import { Notice, showToast } from '../../components/common';
import { DiscardGuard, SubmitButton, TextField } from '../../components/forms';
import { FormScrollView, Screen, StackHeader } from '../../components/layout';
import { useAccount, usePartner } from '../../hooks/useAccount';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useTextRules } from '../../hooks/useTextRules';

export const TradingAccountScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveProfile = useSaveProfile();
  const getTextRules = useTextRules();
  const { email } = useAccount();
  const { creditAccountId } = usePartner();
  const form = useForm({ defaultValues: { creditAccountId: creditAccountId ?? '' } });
  const { submit, reauthentication } = useProtectedSubmit(form, async changes => {
    await saveProfile(changes);
    showToast(t('profile.tradingAccount.saved'));
    navigation.goBack();
  });

  if (reauthentication) {
    return (
      <ReauthenticationStep {...reauthentication} message={t('profile.tradingAccount.reason')} />
    );
  }
  return (
    <Screen
      header={<StackHeader />}
      footer={<SubmitButton control={form.control} label={t('common.save')} onPress={submit} />}
    >
      <FormScrollView>
        <IconIntro
          icon="landmark"
          title={t('profile.tradingAccount.title')}
          message={t('profile.tradingAccount.message')}
        />
        <TextField
          control={form.control}
          name="creditAccountId"
          rules={getTextRules(
            requestLimits.ProfileChangesRequest.creditAccountId,
            t('profile.tradingAccount.required'),
          )}
          label={t('profile.tradingAccount.label')}
          hint={t('profile.tradingAccount.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        {email !== '' && (
          <Notice icon="shield-check" message={t('profile.tradingAccount.notice', { email })} />
        )}
      </FormScrollView>
      <DiscardGuard control={form.control} />
    </Screen>
  );
};
