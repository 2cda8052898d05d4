import type { FC } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestLimits, type AppTemplate } from '../../../data/api';
import { useUploadWhiteLabelRequestMutation } from '../../../data/api/whiteLabel';
import { parseTypedPercent } from '../../../domain/typedNumbers';
import type { PickedImage } from '../../../services/imagePicker';
import { useSubmit } from '../../hooks/useSubmit';
import { useTextRules } from '../../hooks/useTextRules';
import { Column, Text } from '../common';
import { DiscardGuard, SubmitButton, TextField } from '../forms';
import { FormScrollView, Screen, StackHeader } from '../layout';
import { AppPreview } from './AppPreview';
import { LogoField } from './LogoField';
import { MarkupExample } from './MarkupExample';
import { useOpenSentRequest } from './useOpenSentRequest';

interface Props {
  template: AppTemplate;
  maxMarkupPct: number;
}

interface Values {
  appName: string;
  markupPct: string;
  logo: PickedImage | null;
}

export const WhiteLabelForm: FC<Props> = ({ template, maxMarkupPct }) => {
  const { t } = useTranslation();
  const getTextRules = useTextRules();
  const openSentRequest = useOpenSentRequest('WhiteLabelRequest');
  const [uploadRequest] = useUploadWhiteLabelRequestMutation();
  const form = useForm<Values>({ defaultValues: { appName: '', markupPct: '', logo: null } });
  const { control } = form;
  const [appName, markupText, logo] = useWatch({ control, name: ['appName', 'markupPct', 'logo'] });

  const parseMarkup = (text: string): string | null => {
    const { value } = parseTypedPercent(text);
    return value !== undefined && Number(value) <= maxMarkupPct ? value : null;
  };

  const validateMarkup = (text: string) => {
    if (parseTypedPercent(text).problem === 'tooManyDecimals') {
      return t('toolkit.requests.tooManyDecimals');
    }
    return (
      parseMarkup(text) !== null || t('toolkit.whiteLabel.markupInvalid', { max: maxMarkupPct })
    );
  };

  const submit = useSubmit(form, async (values, idempotencyKey) => {
    const markupPct = parseMarkup(values.markupPct) ?? values.markupPct;
    const upload = { ...values, markupPct, appTemplateId: template.id, idempotencyKey };
    openSentRequest(await uploadRequest(upload).unwrap());
  });

  return (
    <Screen
      header={<StackHeader title={t('toolkit.whiteLabel.formTitle')} />}
      footer={
        <SubmitButton control={control} label={t('toolkit.requests.send')} onPress={submit} />
      }
    >
      <FormScrollView>
        <AppPreview
          template={template}
          name={appName.trim() || t('toolkit.whiteLabel.namePlaceholder')}
          logoUri={logo?.uri ?? null}
        />
        <TextField
          control={control}
          name="appName"
          rules={getTextRules(
            requestLimits.NewWhiteLabelRequest.appName,
            t('toolkit.whiteLabel.nameRequired'),
          )}
          label={t('toolkit.whiteLabel.name')}
          placeholder={t('toolkit.whiteLabel.namePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('markupPct')}
        />
        <Column gap={8}>
          <TextField
            control={control}
            name="markupPct"
            rules={{ validate: (_, values) => validateMarkup(values.markupPct) }}
            label={t('toolkit.whiteLabel.markupLabel', { max: maxMarkupPct })}
            inputMode="decimal"
            returnKeyType="done"
            trailing={<Text color="textSecondary">%</Text>}
          />
          <MarkupExample markupPct={parseMarkup(markupText)} />
        </Column>
        <Controller
          control={control}
          name="logo"
          render={({ field, fieldState }) => (
            <LogoField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </FormScrollView>
      <DiscardGuard control={control} />
    </Screen>
  );
};
