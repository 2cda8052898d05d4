import {
  formatCompactMoney,
  formatShortMoney,
  PROGRAMME_CURRENCY,
  type Money,
} from '../../../domain/money';
import { getChangePercent } from '../../../domain/numbers';

export type KpiName = 'activeClients' | 'firstTimeTraders' | 'deposits' | 'volume';

export interface MoneyComparison {
  current: Money;
  previous: Money;
  changePercent: number | null;
}

const COMPACT_THRESHOLD = 10_000;

/** For tiles and table cells: exact below `COMPACT_THRESHOLD`, else three significant digits. */
export const formatNarrowMoney = (money: Money): string =>
  Math.abs(Number(money.amount)) < COMPACT_THRESHOLD
    ? formatShortMoney(money)
    : formatCompactMoney(money);

/** Returns the amount in `currency`, or zero when there is none. */
export const findMoney = (amounts: Money[], currency: string): Money =>
  amounts.find(money => money.currency === currency) ?? { currency, amount: '0' };

/** Compares each currency of either period with itself, in the order of `current`. */
export const compareAmounts = (
  current: Money[],
  previous: Money[],
): [MoneyComparison, ...MoneyComparison[]] => {
  const compareCurrency = (currency: string): MoneyComparison => {
    const pair = { current: findMoney(current, currency), previous: findMoney(previous, currency) };
    const changePercent = getChangePercent(
      Number(pair.current.amount),
      Number(pair.previous.amount),
    );
    return { ...pair, changePercent };
  };
  const [mainCurrency = PROGRAMME_CURRENCY, ...otherCurrencies] = [
    ...new Set([...current, ...previous].map(money => money.currency)),
  ];
  return [compareCurrency(mainCurrency), ...otherCurrencies.map(compareCurrency)];
};
