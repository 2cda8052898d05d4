import { compareAmounts, formatNarrowMoney } from './kpiFigures';

const createMoney = (amount: string, currency = 'USD') => ({ amount, currency });

describe('formatNarrowMoney', () => {
  it.each([
    ['4150.00', '$4,150'],
    ['9999.99', '$9,999.99'],
    ['86240.10', '$86.2K'],
    ['-86240.10', '−$86.2K'],
  ])('formats %s as %s', (amount, expected) => {
    expect(formatNarrowMoney(createMoney(amount))).toBe(expected);
  });
});

describe('compareAmounts', () => {
  it('pairs amounts by currency, not by position', () => {
    const comparisons = compareAmounts(
      [createMoney('200'), createMoney('50', 'EUR')],
      [createMoney('500', 'EUR'), createMoney('100')],
    );
    expect(comparisons.map(({ changePercent }) => changePercent)).toEqual([100, -90]);
  });

  it('reports a currency that only the previous period has as a fall to zero', () => {
    expect(compareAmounts([], [createMoney('50', 'EUR')])).toMatchObject([
      { current: createMoney('0', 'EUR'), changePercent: -100 },
    ]);
  });

  it('returns a zero without a change when neither period has an amount', () => {
    expect(compareAmounts([], [])).toMatchObject([
      { current: createMoney('0'), changePercent: null },
    ]);
  });
});
