export { ConfirmSheet } from './ConfirmSheet';
export type { Option } from './OptionRow';
export { OptionSheet } from './OptionSheet';
export { SearchSheet } from './SearchSheet';
export { Sheet } from './Sheet';
export type { SheetProps } from './SheetFrame';
export { useSheet } from './useSheet';
