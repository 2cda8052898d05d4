export const MINUS_SIGN = '−';

const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

export const groupDigits = (digits: string): string => digits.replace(/\B(?=(\d{3})+$)/g, ',');

export const formatCount = (count: number): string => groupDigits(String(Math.round(count)));

/** Formats a non-negative number to three significant digits: 86200 is `86.2K`. */
export const formatCompactNumber = (value: number): string => {
  const rounded = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS.find(({ size }) => rounded >= size);
  const digits = (rounded / (unit?.size ?? 1)).toFixed(8).replace(/\.?0+$/, '');
  return digits + (unit?.suffix ?? '');
};

/** Shows one decimal place at most, and never rounds a partial figure to 0% or 100%. */
export const formatPercent = (percent: number): string => {
  const tenths = Math.round(percent * 10);
  if (tenths === 0 && percent > 0) {
    return '<0.1%';
  }
  const shownTenths = tenths === 1000 && percent < 100 ? 999 : tenths;
  const fraction = shownTenths % 10 === 0 ? '' : `.${shownTenths % 10}`;
  return `${formatCount(Math.floor(shownTenths / 10))}${fraction}%`;
};

/** Returns the whole-number percentage change, or null without a positive base. */
export const getChangePercent = (current: number, previous: number): number | null =>
  previous > 0 ? Math.round(((current - previous) / previous) * 100) : null;

export const formatChange = (changePercent: number): string => {
  const sign = changePercent > 0 ? '+' : changePercent < 0 ? MINUS_SIGN : '';
  return `${sign}${formatCount(Math.abs(changePercent))}%`;
};
