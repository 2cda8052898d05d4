import { wrapText } from './wrapText';

test('lines break between words', () => {
  expect(wrapText('you can lose money', 8)).toEqual(['you can', 'lose', 'money']);
});

test('a word longer than a line is split', () => {
  expect(wrapText('https://a.example', 8)).toEqual(['https://', 'a.exampl', 'e']);
});

test('wide characters take two columns', () => {
  expect(wrapText('取引にはリスク', 8)).toEqual(['取引には', 'リスク']);
});
