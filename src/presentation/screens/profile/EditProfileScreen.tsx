import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import { DiscardGuard, SelectField, SubmitButton } from '../../components/forms';
import { FormScrollView, Screen, StackHeader } from '../../components/layout';
import { AUDIENCES } from '../../components/onboarding/AudienceStep';
import { DisplayNameField } from '../../components/profile/DisplayNameField';
import { OptionSheet, useSheet } from '../../components/sheets';
import { usePartner } from '../../hooks/useAccount';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSubmit } from '../../hooks/useSubmit';

export const EditProfileScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveProfile = useSaveProfile();
  const audienceSheet = useSheet();
  const { displayName, audience } = usePartner();
  const form = useForm({ defaultValues: { displayName, audience } });
  const { field: audienceField } = useController({ control: form.control, name: 'audience' });
  const submit = useSubmit(form, async changes => {
    await saveProfile(changes);
    showToast(t('profile.details.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader title={t('profile.details.editTitle')} />}
      footer={<SubmitButton control={form.control} label={t('common.save')} onPress={submit} />}
    >
      <FormScrollView>
        <DisplayNameField control={form.control} name="displayName" />
        <SelectField
          label={t('profile.details.audience')}
          placeholder={t('onboarding.audience.required')}
          hint={t('onboarding.audience.message')}
          text={t(`common.audiences.${audienceField.value}`)}
          onPress={audienceSheet.open}
        />
      </FormScrollView>
      <OptionSheet
        {...audienceSheet.props}
        title={t('onboarding.audience.title')}
        options={AUDIENCES.map(({ value }) => ({ value, label: t(`common.audiences.${value}`) }))}
        value={audienceField.value}
        onChange={audienceField.onChange}
      />
      <DiscardGuard control={form.control} />
    </Screen>
  );
};
