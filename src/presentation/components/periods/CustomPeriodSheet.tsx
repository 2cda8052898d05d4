import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, countDays, MAX_PERIOD_DAYS, type DateRange } from '../../../domain/dates';
import { useAccount } from '../../hooks/useAccount';
import { Button } from '../common';
import { DateField } from '../forms';
import { Sheet, type SheetProps } from '../sheets';
import type { PeriodSelection } from './periodSelection';

interface Props extends Omit<SheetProps, 'title'> {
  value: PeriodSelection;
  onChange(range: DateRange): void;
}

const EARLIEST_DATE = '2000-01-01';

const RangeForm: FC<Props> = ({ value, onChange, onClose }) => {
  const { t } = useTranslation();
  const { currentDate, timeZone } = useAccount().programme;
  const [range, setRange] = useState(
    'from' in value ? value : { from: addDays(currentDate, -13), to: currentDate },
  );
  const dayCount = countDays(range);
  const error =
    (dayCount < 1 && t('common.period.reversed')) ||
    (dayCount > MAX_PERIOD_DAYS &&
      t('common.period.tooLong', { dayCount, maxDays: MAX_PERIOD_DAYS })) ||
    undefined;
  const limits = { initialDate: currentDate, minimumDate: EARLIEST_DATE, maximumDate: currentDate };
  return (
    <>
      <DateField
        {...limits}
        label={t('common.period.from')}
        value={range.from}
        onChange={from => setRange({ ...range, from })}
      />
      <DateField
        {...limits}
        label={t('common.period.to')}
        value={range.to}
        error={error}
        hint={t('common.period.length', { count: dayCount, timeZone })}
        onChange={to => setRange({ ...range, to })}
      />
      <Button
        label={t('common.period.apply')}
        disabled={error !== undefined}
        onPress={() => {
          onClose();
          onChange(range);
        }}
      />
    </>
  );
};

export const CustomPeriodSheet: FC<Props> = props => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.period.customTitle')} isOpen={props.isOpen} onClose={props.onClose}>
      <RangeForm {...props} />
    </Sheet>
  );
};
