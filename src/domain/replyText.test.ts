import { formatPlainText, parseReplyText } from './replyText';

const listLines = (text: string, isPartial = false) => parseReplyText(text, { isPartial }).flat();

const listBoldTexts = (text: string, isPartial = false) =>
  listLines(text, isPartial).flatMap(line =>
    line.spans.filter(span => span.isBold).map(span => span.text),
  );

test('reads each bold span', () => {
  expect(listBoldTexts('From **click** to **sign-up**.')).toEqual(['click', 'sign-up']);
});

test('reads bulleted and numbered items that follow a lead-in line', () => {
  const lines = listLines('Try:\n- one\n* two\n1. three\n2) four');
  expect(lines.map(line => line.marker)).toEqual([null, '•', '•', '1.', '2.']);
});

test('splits paragraphs at blank lines', () => {
  expect(parseReplyText('One\nTwo\r\n\r\n\nThree').map(lines => lines.length)).toEqual([2, 1]);
});

test.each([
  '<b>Hi</b> <script>alert(1)</script>',
  '[Open](https://example.com) # Title `code` _x_',
  '2 * 3 ** 4 ** 5',
  '-30.00 USD and 1.5 lots',
  '2027. A good year',
  'An **unclosed marker',
])('keeps %s as text', text => {
  expect(listLines(text)).toEqual([{ marker: null, spans: [{ text, isBold: false }] }]);
});

describe('partial text', () => {
  test('shows an unclosed span as bold', () => {
    expect(listBoldTexts('You earned **$2,4', true)).toEqual(['$2,4']);
  });

  test('leaves an unclosed span on a finished line as text', () => {
    expect(listBoldTexts('An **unclosed marker\nNext', true)).toEqual([]);
  });

  test('only ever shows a prefix of the final text', () => {
    const text = 'Most leave at **sign-up**: 60.\n\nTry:\n1. **Say** why.\n- Be **clear**';
    const finalText = formatPlainText(parseReplyText(text));
    for (let length = 0; length <= text.length; length += 1) {
      const shownText = formatPlainText(parseReplyText(text.slice(0, length), { isPartial: true }));
      expect(finalText.slice(0, shownText.length)).toBe(shownText);
    }
  });
});

test('formats plain text without bold markers', () => {
  expect(formatPlainText(parseReplyText('**Total**\n\n- $5'))).toBe('Total\n\n• $5');
});
