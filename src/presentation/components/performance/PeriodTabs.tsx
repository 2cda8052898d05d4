import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../common';
import { CustomPeriodSheet, getPeriodOption, type PeriodSelection } from '../periods';
import { useSheet } from '../sheets';

interface Props {
  value: PeriodSelection;
  onChange(value: PeriodSelection): void;
}

export const DEFAULT_PERFORMANCE_PERIOD: PeriodSelection = { period: 'last_30_days' };
const PRESETS = ['last_7_days', 'last_30_days', 'last_90_days'] as const;

/** The last segment also names any other preset that a screen was opened with. */
export const PeriodTabs: FC<Props> = ({ value, onChange }) => {
  const { t } = useTranslation();
  const customSheet = useSheet();
  const option = getPeriodOption(value);
  const selectedPreset = PRESETS.find(preset => preset === option);
  return (
    <>
      <SegmentedControl
        label={t('common.period.title')}
        options={[
          ...PRESETS.map(preset => ({ value: preset, label: t(`performance.periods.${preset}`) })),
          {
            value: 'custom' as const,
            label: t(`common.period.options.${selectedPreset ? 'custom' : option}`),
          },
        ]}
        value={selectedPreset ?? 'custom'}
        onChange={period => (period === 'custom' ? customSheet.open() : onChange({ period }))}
      />
      <CustomPeriodSheet {...customSheet.props} value={value} onChange={onChange} />
    </>
  );
};
