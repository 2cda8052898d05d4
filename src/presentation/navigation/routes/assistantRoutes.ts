import type { PeriodSelection } from '../../components/periods';
import type { StackRoute } from '../types';

export type AssistantParams = {
  /** `question` is sent on opening, with the rest as its context. */
  Assistant:
    { question: string; payoutId?: string; linkId?: string; period?: PeriodSelection } | undefined;
};

export const assistantRoutes: StackRoute[] = [];
