import type { PeriodPreset } from '../../../data/api';
import type { DateRange } from '../../../domain/dates';

/** Spread it into a query's arguments. A preset keeps its URL, so it opens offline the next day. */
export type PeriodSelection = { period: PeriodPreset } | DateRange;

export const getPeriodOption = (selection: PeriodSelection): PeriodPreset | 'custom' =>
  'period' in selection ? selection.period : 'custom';
