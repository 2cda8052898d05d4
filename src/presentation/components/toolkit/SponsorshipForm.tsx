import type { FC } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NewSponsorshipRequest, SponsorshipLimits } from '../../../data/api';
import { formatShortMoney } from '../../../domain/money';
import { Column, Notice, Row } from '../common';
import { DateField, DiscardGuard, SubmitButton, TextField } from '../forms';
import { FormScrollView, Screen, StackHeader } from '../layout';
import { useSponsorshipForm } from './useSponsorshipForm';

type FieldName = keyof NewSponsorshipRequest;

export const SponsorshipForm: FC<{ limits: SponsorshipLimits }> = ({ limits }) => {
  const { t } = useTranslation();
  const { form, rules, submit } = useSponsorshipForm();
  const { control } = form;
  const { currency, earliestEventDate, minNoticeDays, openCount, maxOpenCount } = limits;

  const getFieldProps = (name: FieldName, nextName: FieldName) =>
    ({
      control,
      name,
      rules: rules[name],
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    }) as const;

  return (
    <Screen
      header={<StackHeader title={t('toolkit.sponsorship.request')} />}
      footer={
        <SubmitButton control={control} label={t('toolkit.requests.send')} onPress={submit} />
      }
    >
      <FormScrollView>
        <Notice
          icon="medal"
          title={t('toolkit.sponsorship.formCap', {
            cap: formatShortMoney({ currency, amount: limits.cap }),
          })}
          message={`· ${t('toolkit.sponsorship.openCount', { openCount, maxOpenCount })}`}
        />
        <TextField
          {...getFieldProps('eventName', 'city')}
          label={t('toolkit.sponsorship.eventName')}
        />
        <Controller
          control={control}
          name="eventDate"
          rules={rules.eventDate}
          render={({ field, fieldState }) => (
            <DateField
              label={t('toolkit.sponsorship.date')}
              hint={t('toolkit.sponsorship.dateHint', { minNoticeDays })}
              value={field.value}
              onChange={field.onChange}
              initialDate={earliestEventDate}
              minimumDate={earliestEventDate}
              error={fieldState.error?.message}
            />
          )}
        />
        <Row align="flex-start">
          <Column fill>
            <TextField
              {...getFieldProps('city', 'attendees')}
              label={t('toolkit.sponsorship.city')}
              autoCapitalize="words"
              textContentType="addressCity"
            />
          </Column>
          <Column fill>
            <TextField
              {...getFieldProps('attendees', 'amount')}
              label={t('toolkit.sponsorship.attendees')}
              inputMode="numeric"
            />
          </Column>
        </Row>
        <TextField
          {...getFieldProps('amount', 'description')}
          label={t('toolkit.sponsorship.amount', { currency })}
          inputMode="decimal"
        />
        <TextField
          control={control}
          name="description"
          rules={rules.description}
          label={t('toolkit.sponsorship.description')}
          placeholder={t('toolkit.sponsorship.descriptionPlaceholder')}
          multiline
        />
      </FormScrollView>
      <DiscardGuard control={control} />
    </Screen>
  );
};
