import { formatChange, formatPercent, getChangePercent } from './numbers';

test.each([
  [0, '0%'],
  [0.04, '<0.1%'],
  [33.33, '33.3%'],
  [99.99, '99.9%'],
  [250, '250%'],
])('formatPercent shows %d as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

test.each([
  [118, 100, 18],
  [0, 4, -100],
  [5, 0, null],
  [5, -30, null],
])('the change to %d from %d is %s', (current, previous, expected) => {
  expect(getChangePercent(current, previous)).toBe(expected);
});

test('formatChange signs every non-zero change', () => {
  expect([15, 0, -4].map(formatChange)).toEqual(['+15%', '0%', '−4%']);
});
