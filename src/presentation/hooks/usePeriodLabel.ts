import { useTranslation } from 'react-i18next';
import { formatDateRange, type DateRange } from '../../domain/dates';
import { useAccount } from './useAccount';

/** Returns a function that names a period and the programme time zone: `1–24 Jan, UTC`. */
export const usePeriodLabel = (): ((period: DateRange) => string) => {
  const { t } = useTranslation();
  const { currentDate, timeZone } = useAccount().programme;
  return period =>
    t('common.period.label', { range: formatDateRange(period, currentDate), timeZone });
};
