import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../common';
import { OptionSheet, useSheet } from '../sheets';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { getPeriodOption, type PeriodSelection } from './periodSelection';

interface Props {
  value: PeriodSelection;
  onChange(value: PeriodSelection): void;
}

const OPTIONS = [
  'this_month',
  'last_month',
  'last_7_days',
  'last_30_days',
  'last_90_days',
  'this_year',
  'last_12_months',
  'custom',
] as const;

/** A chip that opens the preset periods and the custom range. */
export const PeriodPicker: FC<Props> = ({ value, onChange }) => {
  const { t } = useTranslation();
  const presetSheet = useSheet();
  const customSheet = useSheet();
  const label = t(`common.period.options.${getPeriodOption(value)}`);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('common.period.picker', { label })}
        trailingIcon="chevron-down"
        onPress={presetSheet.open}
      />
      <OptionSheet
        {...presetSheet.props}
        title={t('common.period.title')}
        options={OPTIONS.map(option => ({
          value: option,
          label: t(`common.period.options.${option}`),
        }))}
        value={getPeriodOption(value)}
        onChange={option =>
          option === 'custom' ? customSheet.open() : onChange({ period: option })
        }
      />
      <CustomPeriodSheet {...customSheet.props} value={value} onChange={onChange} />
    </>
  );
};
