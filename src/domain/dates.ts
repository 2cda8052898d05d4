import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** Calendar dates are `YYYY-MM-DD` in the programme time zone; `to` is inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export const MAX_PERIOD_DAYS = 366;
const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/**
 * Reads a calendar date, or the wall-clock part of a server timestamp, which is already in the
 * programme time zone. UTC mode keeps the phone's own zone out of it.
 */
const parseWallClock = (value: string) => dayjs.utc(value.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length));

/** `format` is a dayjs pattern. */
export const formatDate = (value: string, format = 'D MMM YYYY'): string =>
  parseWallClock(value).format(format);

/** Omits the year when it is that of `currentDate`. */
export const formatShortDate = (value: string, currentDate: string): string =>
  formatDate(value, value.slice(0, 4) === currentDate.slice(0, 4) ? 'D MMM' : undefined);

export const formatDateTime = (value: string): string => formatDate(value, 'D MMM YYYY, HH:mm');

export const addDays = (date: string, dayCount: number): string =>
  parseWallClock(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);

export const countDays = ({ from, to }: DateRange): number =>
  parseWallClock(to).diff(parseWallClock(from), 'day') + 1;

/** `1–24 Jan` or `26 Dec – 24 Jan`, with years for a long range or one over six months old. */
export const formatDateRange = ({ from, to }: DateRange, currentDate: string): string => {
  const year = countDays({ from, to: currentDate }) > 183 ? ' YYYY' : '';
  const end = formatDate(to, `D MMM${year}`);
  if (from === to) {
    return end;
  }
  if (from.slice(0, 7) === to.slice(0, 7)) {
    return `${formatDate(from, 'D')}–${end}`;
  }
  return `${formatDate(from, `D MMM${year}`)} – ${end}`;
};
