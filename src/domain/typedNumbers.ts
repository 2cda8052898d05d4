export type NumberProblem = 'invalid' | 'ambiguous' | 'tooManyDecimals';

/** `value` is a plain decimal string with two decimal places. */
export type ParsedDecimal =
  { value: string; problem?: never } | { value?: never; problem: NumberProblem };

const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
/** 2500 in much of the world, and 2.5 in the rest. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}\.\d{3}$/;

/** Converts the digits and separators of Arabic, Persian and full-width keypads to ASCII. */
const normalizeDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/(\d)[\s'’٬](?=\d{3}(\D|$))/g, '$1')
    .trim();

const removeGrouping = (text: string): string => {
  if (COMMA_GROUPED.test(text)) {
    return text.replaceAll(',', '');
  }
  return POINT_GROUPED.test(text) ? text.replaceAll('.', '') : text;
};

const parseUngrouped = (text: string): ParsedDecimal => {
  const [, integer = '', fraction = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(text) ?? [];
  if (integer === '' && fraction === '') {
    return { problem: 'invalid' };
  }
  if (/[1-9]/.test(fraction.slice(2))) {
    return { problem: 'tooManyDecimals' };
  }
  return { value: `${integer.replace(/^0+/, '') || '0'}.${fraction.slice(0, 2).padEnd(2, '0')}` };
};

/** Reads dollars with either a point or a comma as the decimal separator. */
export const parseTypedAmount = (text: string): ParsedDecimal => {
  const digits = normalizeDigits(text.replace(/USD|(US)?\$/gi, ''));
  return AMBIGUOUS_AMOUNT.test(digits)
    ? { problem: 'ambiguous' }
    : parseUngrouped(removeGrouping(digits));
};

/** Reads a small percentage, in which a separator is always the decimal one. */
export const parseTypedPercent = (text: string): ParsedDecimal =>
  parseUngrouped(normalizeDigits(text.replace('%', '')));

/** Reads a whole number, in which a separator always groups thousands. */
export const parseTypedCount = (text: string): number | null => {
  const digits = removeGrouping(normalizeDigits(text));
  return /^\d+$/.test(digits) ? Number(digits) : null;
};
