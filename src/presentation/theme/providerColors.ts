/** The providers' brand colours. Apple's mark takes the text colour. */
export const providerColors = {
  google: { blue: '#4285F4', green: '#34A853', yellow: '#FBBC05', red: '#EA4335' },
  facebook: { blue: '#0866FF', letter: '#FFFFFF' },
} as const;
