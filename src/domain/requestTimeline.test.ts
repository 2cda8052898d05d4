import { listRequestSteps, type RequestStatus } from './requestTimeline';

const describeSteps = (...statuses: RequestStatus[]) =>
  listRequestSteps(
    statuses.map(status => ({ status, at: '2027-01-11T09:00:00Z' })),
    'paid',
  ).map(({ status, state }) => `${status}:${state}`);

test('a request under review lists the steps that remain', () => {
  expect(describeSteps('submitted', 'in_review')).toEqual([
    'submitted:done',
    'in_review:current',
    'approved:upcoming',
    'paid:upcoming',
  ]);
});

test('a skipped step is left out', () => {
  expect(describeSteps('submitted', 'paid')).toEqual(['submitted:done', 'paid:done']);
});

test('a rejection ends the timeline', () => {
  expect(describeSteps('submitted', 'rejected')).toEqual(['submitted:done', 'rejected:failed']);
});

test('a reversed rejection continues the timeline', () => {
  expect(describeSteps('rejected', 'approved')).toEqual([
    'rejected:failed',
    'approved:done',
    'paid:upcoming',
  ]);
});
