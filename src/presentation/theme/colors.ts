/** Colours that are the same in both schemes. */
export const brandColors = {
  gradient: ['#0B1550', '#1F3DF5'],
  onGradient: '#FFFFFF',
  onGradientSecondary: '#D9E0FF',
  gradientOverlay: 'rgba(255, 255, 255, 0.18)',
  qrBackground: '#FFFFFF',
  qrForeground: '#0B1020',
} as const;

export const tierColors = {
  bronze: { gradient: ['#F0C7A0', '#C4783B'], icon: '#0F172A' },
  silver: { gradient: ['#E2E8F0', '#94A3B8'], icon: '#0F172A' },
  gold: { gradient: ['#FDE9A2', '#E5A50F'], icon: '#0F172A' },
  platinum: { gradient: ['#7C93B8', '#2F4163'], icon: '#FFFFFF' },
  platinum_plus: { gradient: ['#A56BFF', '#2E1268'], icon: '#FFFFFF' },
} as const;

export const lightColors = {
  background: '#F6F7FB',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  muted: '#EEF1F7',
  border: '#E5E7EB',
  controlBorder: '#8592A8',
  text: '#0F172A',
  textSecondary: '#5B6980',
  primary: '#1F3DF5',
  onPrimary: '#FFFFFF',
  primaryTint: '#E9EEFF',
  success: '#047857',
  successTint: '#E3F7EE',
  warning: '#A64B08',
  warningTint: '#FEF3DC',
  danger: '#C81E1E',
  dangerTint: '#FDEAEA',
  series1: '#1F3DF5',
  series2: '#12B5A5',
  series3: '#F5A524',
  series4: '#A56BFF',
  shadow: 'rgba(15, 23, 42, 0.14)',
  onGradient: brandColors.onGradient as string,
  onGradientSecondary: brandColors.onGradientSecondary as string,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B1020',
  surface: '#151D33',
  raisedSurface: '#34416B',
  muted: '#1D2742',
  border: '#263150',
  controlBorder: '#66759A',
  text: '#F8FAFC',
  textSecondary: '#9AA8BF',
  primary: '#8FA2FF',
  onPrimary: '#0B1020',
  primaryTint: '#212C5C',
  success: '#4ADEA0',
  successTint: '#10352E',
  warning: '#FBBF4D',
  warningTint: '#3A2C12',
  danger: '#FB8A8A',
  dangerTint: '#3D1A22',
  series1: '#7088FF',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** Each tone pairs a foreground with a tint on which it has a contrast of at least 4.5. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'muted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
