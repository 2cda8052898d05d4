import { formatCompactNumber, groupDigits, MINUS_SIGN } from './numbers';

/** `amount` is a decimal string that the server has rounded to the currency's decimal places. */
export interface Money {
  currency: string;
  amount: string;
}

/** Shown as zero while a partner has earned nothing, and the currency of sponsorship caps. */
export const PROGRAMME_CURRENCY = 'USD';
export const ZERO_MONEY: Money = { currency: PROGRAMME_CURRENCY, amount: '0.00' };

/** Only symbols that name one currency; any other currency shows its code. */
const SYMBOLS: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  INR: '₹',
  NGN: '₦',
};
const MAX_ISO_DECIMAL_PLACES = 3;

const attachCurrency = (digits: string, { currency, amount }: Money): string => {
  const sign = Number(amount) < 0 ? MINUS_SIGN : '';
  const symbol = SYMBOLS[currency];
  return symbol ? `${sign}${symbol}${digits}` : `${sign}${digits}\u00a0${currency}`;
};

/** Works on the digits, so no amount loses precision. Crypto amounts drop their padding zeros. */
export const formatMoney = (money: Money): string => {
  const [integer = '', fraction = ''] = money.amount.replace('-', '').split('.');
  const shownFraction =
    fraction.length > MAX_ISO_DECIMAL_PLACES
      ? fraction.replace(/0+$/, '').padEnd(2, '0')
      : fraction;
  return attachCurrency(groupDigits(integer) + (shownFraction && `.${shownFraction}`), money);
};

/** One amount per currency: `$12.00, €3.50`. */
export const formatMoneyList = (amounts: Money[]): string => amounts.map(formatMoney).join(', ');

/** For limits and rates: `$500` rather than `$500.00`, while `$12.50` keeps its cents. */
export const formatShortMoney = (money: Money): string =>
  formatMoney({ ...money, amount: money.amount.replace(/\.0+$/, '') });

/** For axes and narrow tiles: `$86.2K`. */
export const formatCompactMoney = (money: Money): string =>
  attachCurrency(formatCompactNumber(Math.abs(Number(money.amount))), money);
