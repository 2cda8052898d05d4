import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Audience } from '../../../data/api';
import { Column, IconTile, type IconName } from '../common';
import { FieldError, RadioCard } from '../forms';
import { PageIntro } from '../layout';
import type { StepProps } from './onboardingValues';

export const AUDIENCES: { value: Audience; icon: IconName }[] = [
  { value: 'ppc', icon: 'mouse-pointer-click' },
  { value: 'marketer', icon: 'megaphone' },
  { value: 'creator', icon: 'clapperboard' },
  { value: 'community_owner', icon: 'users' },
  { value: 'educator', icon: 'graduation-cap' },
  { value: 'advisor', icon: 'briefcase' },
  { value: 'master_partner', icon: 'network' },
];

export const AudienceStep: FC<StepProps> = ({ form }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'audience',
    rules: { required: t('onboarding.audience.required') },
  });
  return (
    <>
      <PageIntro
        title={t('onboarding.audience.title')}
        message={t('onboarding.audience.message')}
      />
      <FieldError message={fieldState.error?.message} />
      <Column role="radiogroup" aria-label={t('onboarding.audience.title')} gap={10}>
        {AUDIENCES.map(({ value, icon }) => (
          <RadioCard
            key={value}
            label={t(`common.audiences.${value}`)}
            leading={<IconTile icon={icon} />}
            isSelected={field.value === value}
            onSelect={() => field.onChange(value)}
          />
        ))}
      </Column>
    </>
  );
};
