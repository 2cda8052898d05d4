import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RISK_DISCLOSURE_VERSION } from '../../../constants/app';
import { Card, GradientCard, Icon, IconTile, Row, showToast, Text } from '../../components/common';
import { AcknowledgementField } from '../../components/compliance/AcknowledgementField';
import { DISCLOSURE_SECTIONS } from '../../components/compliance/disclosureSections';
import { SubmitButton } from '../../components/forms';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { useAccountQuery } from '../../hooks/useAccount';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSubmit } from '../../hooks/useSubmit';

const ALLOWED_CLAIMS = ['facts', 'content', 'label'] as const;
const FORBIDDEN_CLAIMS = ['profit', 'advice', 'bonus', 'warning', 'audience'] as const;

const RuleList: FC<{ title: string; rules: string[]; isAllowed: boolean }> = ({
  title,
  rules,
  isAllowed,
}) => (
  <Card>
    <Text role="heading" variant="heading">
      {title}
    </Text>
    {rules.map(rule => (
      <Row key={rule} gap={10} align="flex-start">
        <Icon
          name={isAllowed ? 'circle-check' : 'circle-x'}
          color={isAllowed ? 'success' : 'danger'}
        />
        <Text fill>{rule}</Text>
      </Row>
    ))}
  </Card>
);

const AcknowledgementForm: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveProfile = useSaveProfile();
  const form = useForm({ defaultValues: { isAcknowledged: false } });
  const submit = useSubmit(form, async () => {
    await saveProfile({ riskDisclosureVersion: RISK_DISCLOSURE_VERSION });
    showToast(t('compliance.disclosure.confirmed'));
    navigation.goBack();
  });
  return (
    <>
      <AcknowledgementField control={form.control} />
      <SubmitButton
        control={form.control}
        label={t('compliance.disclosure.confirm')}
        onPress={submit}
      />
    </>
  );
};

/** Bundled text, so it opens offline and before sign-in. */
export const RiskDisclosureScreen: FC = () => {
  const { t } = useTranslation();
  const partner = useAccountQuery().data?.partner;
  const isAcknowledged = (partner?.riskDisclosureVersion ?? 0) >= RISK_DISCLOSURE_VERSION;
  return (
    <Screen
      header={<StackHeader title={t('compliance.disclosure.title')} />}
      footer={partner && !isAcknowledged && <AcknowledgementForm />}
    >
      <ScreenScrollView>
        <GradientCard>
          <Row gap={6}>
            <Icon name="shield-check" size={16} color="onGradientSecondary" />
            <Text variant="secondary" color="onGradientSecondary">
              {t(`compliance.disclosure.${isAcknowledged ? 'acknowledgedVersion' : 'version'}`, {
                version: RISK_DISCLOSURE_VERSION,
              })}
            </Text>
          </Row>
          <Text variant="title" color="onGradient">
            {t('compliance.disclosure.headline')}
          </Text>
        </GradientCard>
        {DISCLOSURE_SECTIONS.map(({ name, icon }) => (
          <Card key={name}>
            <Row>
              <IconTile icon={icon} />
              <Text role="heading" variant="heading" fill>
                {t(`compliance.disclosure.sections.${name}.title`)}
              </Text>
            </Row>
            <Text>{t(`compliance.disclosure.sections.${name}.body`)}</Text>
          </Card>
        ))}
        <RuleList
          isAllowed
          title={t('compliance.disclosure.allowed.title')}
          rules={ALLOWED_CLAIMS.map(name => t(`compliance.disclosure.allowed.${name}`))}
        />
        <RuleList
          isAllowed={false}
          title={t('compliance.disclosure.forbidden.title')}
          rules={FORBIDDEN_CLAIMS.map(name => t(`compliance.disclosure.forbidden.${name}`))}
        />
      </ScreenScrollView>
    </Screen>
  );
};
