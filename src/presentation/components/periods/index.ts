export { CustomPeriodSheet } from './CustomPeriodSheet';
export { PeriodPicker } from './PeriodPicker';
export { getPeriodOption, type PeriodSelection } from './periodSelection';
