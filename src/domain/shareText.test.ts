import { buildChannelUrl, buildShareMessage, selectCurrentWarning } from './shareText';

const general = { standard: 'General.', short: 'Risky.' };
const warning = {
  standard: '71% lose money here.',
  short: '71% lose.',
  reviewDate: '2027-03-31',
  general,
};
const content = { text: 'Join.', url: 'https://broker.example/?ref=CODE' };

test.each([
  ['system', 'Ad: Join.\nhttps://broker.example/?ref=CODE\n\n71% lose money here.'],
  ['sms', 'Ad: Join. https://broker.example/?ref=CODE 71% lose.'],
] as const)('a %s message opens with the label and ends with its warning', (channel, expected) => {
  expect(buildShareMessage(content, { affiliateLabel: 'Ad:', warning, channel })).toBe(expected);
});

test.each([
  ['2027-03-31', warning],
  ['2027-04-01', general],
])('on %s the warning in force follows the review date', (currentDate, expected) => {
  expect(selectCurrentWarning(warning, currentDate)).toBe(expected);
});

test.each([
  [true, 'sms:&body=a%26b%23c'],
  [false, 'sms:?body=a%26b%23c'],
])('the SMS URL escapes the message (iOS: %s)', (isIos, expected) => {
  expect(buildChannelUrl('sms', { message: 'a&b#c', subject: '', isIos })).toBe(expected);
});
