import type { ReplyAction, Screen } from '../../../data/api';
import { getActionTarget } from './actionTargets';

const DATES = { from: '2026-10-01', to: '2026-10-31' };

const createAction = (screen: Screen, changes: Partial<ReplyAction> = {}): ReplyAction => ({
  screen,
  label: 'Open',
  period: null,
  dates: null,
  linkId: null,
  groupBy: null,
  payoutId: null,
  ...changes,
});

test('prefers the preset to its dates', () => {
  const action = createAction('earnings', { period: 'last_month', dates: DATES, groupBy: 'link' });
  expect(getActionTarget(action, [])?.params).toEqual({
    screen: 'Earnings',
    params: { period: { period: 'last_month' }, groupBy: 'link' },
  });
});

test('uses the dates when no preset covers them', () => {
  const action = createAction('performance', { dates: DATES, linkId: 'link-1' });
  expect(getActionTarget(action, [])?.params).toEqual({
    screen: 'Performance',
    params: { period: DATES, linkId: 'link-1' },
  });
});

test.each([
  ['links', 'link_sharing'],
  ['link_comparison', 'link_sharing'],
  ['plans', 'plan_switch'],
  ['network', 'network'],
  ['content', 'content_feed'],
  ['white_label', 'white_label'],
  ['sponsorship', 'sponsorship'],
] as const)('opens %s only with the feature %s', (screen, feature) => {
  expect(getActionTarget(createAction(screen), [])).toBeUndefined();
  expect(getActionTarget(createAction(screen), [feature])).toBeDefined();
});

test('has no target for a screen from a newer server', () => {
  expect(getActionTarget(createAction('unknown' as Screen), [])).toBeUndefined();
});
