type FinalStatus = 'live' | 'paid';
export type RequestStatus = 'submitted' | 'in_review' | 'approved' | 'rejected' | FinalStatus;

export interface StatusChange {
  status: RequestStatus;
  at: string;
}

export interface RequestStep {
  status: RequestStatus;
  state: 'done' | 'current' | 'failed' | 'upcoming';
  at?: string;
}

/** Returns what happened, then the steps that remain unless the request stands rejected. */
export const listRequestSteps = (
  history: StatusChange[],
  finalStatus: FinalStatus,
): RequestStep[] => {
  const pastSteps = history.map(({ status, at }, index): RequestStep => {
    const isUnderReview = status === 'in_review' && index === history.length - 1;
    const state = status === 'rejected' ? 'failed' : isUnderReview ? 'current' : 'done';
    return { status, at, state };
  });
  const sequence: RequestStatus[] = ['submitted', 'in_review', 'approved', finalStatus];
  const currentIndex = sequence.findIndex(status => status === history.at(-1)?.status);
  const remainingStatuses = currentIndex === -1 ? [] : sequence.slice(currentIndex + 1);
  return [
    ...pastSteps,
    ...remainingStatuses.map((status): RequestStep => ({ status, state: 'upcoming' })),
  ];
};
