export { placeholderStyle, QueryView } from './QueryView';
export { StaleDataNotice } from './StaleDataNotice';
export { ScreenQueriesContext } from './ScreenQueriesContext';
