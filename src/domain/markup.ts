import { PROGRAMME_CURRENCY, type Money } from './money';

const EXAMPLE_TRADE_CENTS = 100_00;

const convertFromCents = (cents: number): Money => ({
  currency: PROGRAMME_CURRENCY,
  amount: (cents / 100).toFixed(2),
});

/** Applies `markupPct`, which has at most two decimal places, to a trade of 100 USD. */
export const getMarkupExample = (
  markupPct: string,
): Record<'trade' | 'markup' | 'total', Money> => {
  const markupCents = Math.round((EXAMPLE_TRADE_CENTS * Number(markupPct)) / 100);
  return {
    trade: convertFromCents(EXAMPLE_TRADE_CENTS),
    markup: convertFromCents(markupCents),
    total: convertFromCents(EXAMPLE_TRADE_CENTS + markupCents),
  };
};
