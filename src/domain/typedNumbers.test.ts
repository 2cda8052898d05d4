import { parseTypedAmount, parseTypedCount, parseTypedPercent } from './typedNumbers';

describe('parseTypedAmount', () => {
  test.each([
    ['2500', '2500.00'],
    ['2,500', '2500.00'],
    ['2 500', '2500.00'],
    ['2’500', '2500.00'],
    [' $2,500.50 ', '2500.50'],
    ['2.500,50', '2500.50'],
    ['500 usd', '500.00'],
    ['1,00,000', '100000.00'],
    ['2,5', '2.50'],
    ['.5', '0.50'],
    ['050.', '50.00'],
    ['٢٥٠٫٥', '250.50'],
    ['２５０', '250.00'],
  ])('reads %j as %s', (text, value) => {
    expect(parseTypedAmount(text)).toEqual({ value });
  });

  test.each([
    ['2.500', 'ambiguous'],
    ['0,125', 'tooManyDecimals'],
    ['10.9999', 'tooManyDecimals'],
    ['', 'invalid'],
    ['.', 'invalid'],
    ['-5', 'invalid'],
    ['2 5', 'invalid'],
    ['1,2,3', 'invalid'],
    ['€500', 'invalid'],
    ['2k', 'invalid'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseTypedAmount(text)).toEqual({ problem });
  });
});

describe('parseTypedPercent', () => {
  test.each([
    ['2,5', '2.50'],
    ['2.55 %', '2.55'],
    ['2,500', '2.50'],
    ['0', '0.00'],
  ])('reads %j as %s', (text, value) => {
    expect(parseTypedPercent(text)).toEqual({ value });
  });

  test('refuses a third decimal place', () => {
    expect(parseTypedPercent('2,555')).toEqual({ problem: 'tooManyDecimals' });
  });
});

test.each([
  ['120', 120],
  ['1,200', 1200],
  ['1.200', 1200],
  ['100 000', 100000],
  ['12.5', null],
  ['', null],
])('parseTypedCount reads %j as %s', (text, expected) => {
  expect(parseTypedCount(text)).toBe(expected);
});
