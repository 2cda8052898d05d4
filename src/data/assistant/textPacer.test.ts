import { createTextPacer } from './textPacer';

const TEXT = 'You earned $1,234,567.89 this month 🎉🎉🎉🎉🎉 from revenue share and turnover.';

const paceText = async (controller: AbortController, onAppended = () => {}) => {
  const steps: string[] = [];
  createTextPacer(step => steps.push(step), controller.signal).append(TEXT);
  onAppended();
  await jest.runAllTimersAsync();
  return steps;
};

beforeEach(() => jest.useFakeTimers());

test('spreads a burst over several steps without losing text', async () => {
  const steps = await paceText(new AbortController());
  expect(steps.length).toBeGreaterThan(3);
  expect(steps.join('')).toBe(TEXT);
});

test('splits no word', async () => {
  const steps = await paceText(new AbortController());
  expect(steps.flatMap(step => step.trim().split(' '))).toEqual(TEXT.split(' '));
});

test('emits nothing after an abort', async () => {
  const controller = new AbortController();
  expect(await paceText(controller, () => controller.abort())).toHaveLength(1);
});
