import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RISK_DISCLOSURE_VERSION } from '../../../constants/app';
import { toApiError } from '../../../data/network/apiError';
import { signOut } from '../../../data/session/sessionThunks';
import { Button, TextButton } from '../../components/common';
import { SubmitButton } from '../../components/forms';
import { FormScrollView, Screen } from '../../components/layout';
import { AudienceStep } from '../../components/onboarding/AudienceStep';
import { IdentityStep } from '../../components/onboarding/IdentityStep';
import { InviteCodeContext } from '../../components/onboarding/InviteCodeContext';
import type { OnboardingValues } from '../../components/onboarding/onboardingValues';
import { StepHeader } from '../../components/onboarding/StepHeader';
import { TermsStep } from '../../components/onboarding/TermsStep';
import { useAccount } from '../../hooks/useAccount';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch } from '../../redux/hooks';

const STEP_FIELDS: (keyof OnboardingValues)[][] = [
  ['displayName', 'country'],
  ['audience'],
  ['isAcknowledged', 'inviteCode'],
];

export const OnboardingScreen: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const saveProfile = useSaveProfile();
  const { suggestedName } = useAccount();
  const [stepIndex, setStepIndex] = useState(0);
  const form = useForm<OnboardingValues>({
    mode: 'onChange',
    defaultValues: {
      displayName: suggestedName ?? '',
      country: '',
      audience: undefined,
      inviteCode: '',
      isAcknowledged: false,
    },
  });

  const linkedInviteCode = useContext(InviteCodeContext);
  useEffect(() => form.setValue('inviteCode', linkedInviteCode), [form, linkedInviteCode]);

  const goBack = () => (stepIndex > 0 ? setStepIndex(stepIndex - 1) : dispatch(signOut()));
  useBackHandler(useIsFocused() && stepIndex > 0, goBack);

  const goForward = async () => {
    const isValid = await form.trigger(STEP_FIELDS[stepIndex], { shouldFocus: true });
    // The country field has no rules until its list has loaded.
    if (isValid && form.getValues('country') !== '') {
      setStepIndex(stepIndex + 1);
    }
  };

  const submit = useSubmit(form, async ({ displayName, country, audience, inviteCode }) => {
    try {
      await saveProfile({
        displayName,
        country,
        audience,
        inviteCode,
        riskDisclosureVersion: RISK_DISCLOSURE_VERSION,
      });
    } catch (error) {
      const { field } = toApiError(error);
      const failedStepIndex = STEP_FIELDS.findIndex(names => names.some(name => name === field));
      setStepIndex(failedStepIndex < 0 ? stepIndex : failedStepIndex);
      throw error;
    }
  });

  return (
    <Screen
      header={<StepHeader stepIndex={stepIndex} stepCount={STEP_FIELDS.length} onBack={goBack} />}
      footer={
        stepIndex < STEP_FIELDS.length - 1 ? (
          <Button label={t('common.continue')} onPress={goForward} />
        ) : (
          <SubmitButton
            control={form.control}
            label={t('onboarding.terms.submit')}
            onPress={submit}
          />
        )
      }
    >
      <FormScrollView key={stepIndex}>
        {stepIndex === 0 && <IdentityStep form={form} />}
        {stepIndex === 0 && (
          <TextButton
            color="textSecondary"
            label={t('onboarding.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
        {stepIndex === 1 && <AudienceStep form={form} />}
        {stepIndex === 2 && <TermsStep form={form} />}
      </FormScrollView>
    </Screen>
  );
};
