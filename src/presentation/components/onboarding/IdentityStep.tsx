import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Country } from '../../../data/api';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { CONTROL_HEIGHT, radius } from '../../theme';
import { SelectField } from '../forms';
import { PageIntro } from '../layout';
import { DisplayNameField } from '../profile/DisplayNameField';
import { QueryView } from '../query';
import { SearchSheet, useSheet } from '../sheets';
import { SkeletonBlock } from '../skeletons';
import type { StepProps } from './onboardingValues';

const CountryField: FC<StepProps & { countries: Country[] }> = ({ form, countries }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const findCountry = (code: string) => countries.find(country => country.code === code);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'country',
    rules: {
      required: t('onboarding.identity.countryRequired'),
      validate: code => findCountry(code)?.signupOpen || t('onboarding.identity.countryClosed'),
    },
  });
  return (
    <>
      <SelectField
        label={t('onboarding.identity.country')}
        placeholder={t('onboarding.identity.countryPlaceholder')}
        hint={t('onboarding.identity.countryHint')}
        text={findCountry(field.value)?.name}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <SearchSheet
        {...sheet.props}
        title={t('onboarding.identity.country')}
        searchLabel={t('onboarding.identity.countrySearch')}
        options={countries.map(({ code, name, signupOpen }) => ({
          value: code,
          label: name,
          description: signupOpen ? null : t('onboarding.identity.countryClosedShort'),
        }))}
        value={field.value}
        onChange={code => form.setValue('country', code, { shouldValidate: true })}
      />
    </>
  );
};

export const IdentityStep: FC<StepProps> = ({ form }) => {
  const { t } = useTranslation();
  const countriesQuery = useCachedQuery('listCountries', undefined);
  return (
    <>
      <PageIntro
        title={t('onboarding.identity.title')}
        message={t('onboarding.identity.message')}
      />
      <DisplayNameField control={form.control} name="displayName" />
      <QueryView
        query={countriesQuery}
        skeleton={<SkeletonBlock height={CONTROL_HEIGHT} borderRadius={radius.input} />}
      >
        {({ results }) => <CountryField form={form} countries={results} />}
      </QueryView>
    </>
  );
};
