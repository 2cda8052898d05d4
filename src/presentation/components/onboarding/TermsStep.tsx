import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { requestLimits } from '../../../data/api';
import { useTextRules } from '../../hooks/useTextRules';
import { IconTile, ListRow, RowGroup } from '../common';
import { AcknowledgementField } from '../compliance/AcknowledgementField';
import { DISCLOSURE_SECTIONS } from '../compliance/disclosureSections';
import { TextField } from '../forms';
import { PageIntro } from '../layout';
import type { StepProps } from './onboardingValues';

export const TermsStep: FC<StepProps> = ({ form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTextRules = useTextRules();
  return (
    <>
      <PageIntro title={t('onboarding.terms.title')} message={t('onboarding.terms.message')} />
      <RowGroup>
        {DISCLOSURE_SECTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`compliance.disclosure.sections.${name}.title`)}
            subtitle={t(`compliance.disclosure.sections.${name}.summary`)}
          />
        ))}
        <ListRow
          title={t('compliance.readDisclosure')}
          titleColor="primary"
          onPress={() => navigation.navigate('RiskDisclosure')}
        />
      </RowGroup>
      <AcknowledgementField control={form.control} />
      <TextField
        control={form.control}
        name="inviteCode"
        rules={getTextRules(requestLimits.ProfileChangesRequest.inviteCode)}
        label={t('onboarding.terms.inviteCode')}
        hint={t('onboarding.terms.inviteHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
};
