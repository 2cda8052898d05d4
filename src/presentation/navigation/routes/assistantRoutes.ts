import type { PeriodSelection } from '../../components/periods';
import { ArticleScreen } from '../../screens/assistant/ArticleScreen';
import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import type { StackRoute } from '../types';

export type AssistantParams = {
  /** `question` is sent on opening, with the rest as its context. */
  Assistant:
    { question: string; payoutId?: string; linkId?: string; period?: PeriodSelection } | undefined;
  Article: { slug: string };
};

export const assistantRoutes: StackRoute[] = [
  { name: 'Assistant', component: AssistantScreen, features: ['assistant'] },
  { name: 'Article', component: ArticleScreen, features: ['assistant'] },
];
