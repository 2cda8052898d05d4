export const GUTTER = 16;
export const GAP = 12;
export const CONTROL_HEIGHT = 52;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 62;

export const radius = { input: 12, card: 16, gradientCard: 20, sheet: 24, pill: 999 } as const;
