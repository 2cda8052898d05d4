import type { ColorName } from '../../theme';

export interface BarSegment {
  name: string;
  color: ColorName;
  /** Used for geometry only; `valueText` is what the partner reads. */
  value: number;
  valueText: string;
}

export interface StackedBar {
  title: string;
  axisLabel: string;
  totalText: string;
  /** In stacking order, from the axis outwards. */
  segments: BarSegment[];
}
