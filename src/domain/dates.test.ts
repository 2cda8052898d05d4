import { countDays, formatDateRange, formatDateTime } from './dates';

test('a timestamp keeps the programme time in which the server wrote it', () => {
  expect(formatDateTime('2027-01-15T23:30:00.123456+09:00')).toBe('15 Jan 2027, 23:30');
});

test('countDays includes both ends', () => {
  expect(countDays({ from: '2026-10-24', to: '2026-10-26' })).toBe(3);
});

test.each([
  ['2027-01-24', '2027-01-24', '24 Jan'],
  ['2027-01-01', '2027-01-24', '1–24 Jan'],
  ['2026-12-26', '2027-01-24', '26 Dec – 24 Jan'],
  ['2026-02-01', '2027-01-24', '1 Feb 2026 – 24 Jan 2027'],
  ['2026-01-01', '2026-01-24', '1–24 Jan 2026'],
])('the range %s to %s reads %s', (from, to, expected) => {
  expect(formatDateRange({ from, to }, '2027-01-24')).toBe(expected);
});
