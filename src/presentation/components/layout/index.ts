export { ErrorBoundary } from './ErrorBoundary';
export { AssistantButton, HeaderRow, StackHeader, TabHeader } from './headers';
export { PageIntro } from './PageIntro';
export { Screen } from './Screen';
export { ScreenList } from './ScreenList';
export { FormScrollView, ScreenScrollView } from './ScreenScrollView';
