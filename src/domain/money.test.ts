import { formatCompactMoney, formatMoney, formatShortMoney } from './money';

test.each([
  ['1500', 'JPY', '¥1,500'],
  ['10.00', 'USD', '$10.00'],
  ['-30.00', 'USD', '−$30.00'],
  ['0.00012345', 'BTC', '0.00012345\u00a0BTC'],
  ['5.500000', 'USDT', '5.50\u00a0USDT'],
  ['1.500', 'KWD', '1.500\u00a0KWD'],
  ['999999999999999.99', 'EUR', '€999,999,999,999,999.99'],
])('formatMoney shows %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney({ amount, currency })).toBe(expected);
});

test.each([
  ['2000.00', '$2,000'],
  ['12.50', '$12.50'],
])('formatShortMoney shows %s as %s', (amount, expected) => {
  expect(formatShortMoney({ amount, currency: 'USD' })).toBe(expected);
});

test.each([
  ['0.00', '$0'],
  ['100.00', '$100'],
  ['86200.00', '$86.2K'],
  ['999999.00', '$1M'],
  ['-1500000000', '−$1.5B'],
])('formatCompactMoney shows %s as %s', (amount, expected) => {
  expect(formatCompactMoney({ amount, currency: 'USD' })).toBe(expected);
});
