export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const radii = { xs: 4, sm: 6, md: 8, lg: 12, xl: 16, pill: 999 } as const;

/** Animation durations in milliseconds. */
export const durations = { control: 200, sheet: 250, priceTint: 600, skeletonPulse: 2000 } as const;

/** Minimum width and height of a touch target, in points. */
export const MIN_TOUCH_SIZE = 44;

export const darkPalette = {
  background: '#050608',
  surface: '#0B0E15',
  surfaceRaised: '#131824',
  surfaceOverlay: '#1B2233',
  border: '#1F2433',
  borderStrong: '#2A3142',
  text: '#F4F6FF',
  textSecondary: '#C5CADB',
  textMuted: '#9096AB',
  textOnFill: '#0B0E15',
  accent: '#A78BFA',
  accentTint: '#1A1625',
  success: '#2FD575',
  successTint: '#102820',
  error: '#FF5C7A',
  errorTint: '#2C151D',
  warning: '#F6C94C',
  warningTint: '#2A210F',
  info: '#4CC3FF',
  infoTint: '#102431',
  /** Amber for graphics such as stars and bars; not for text. */
  highlight: '#F6C94C',
  switchThumb: '#FFFFFF',
  backdrop: '#000000',
  sma20: '#4186F6',
  ema20: '#996FF7',
  ema50: '#F59E0B',
  ema200: '#06B6D4',
};

export type Palette = typeof darkPalette;

export const lightPalette: Palette = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceRaised: '#F1F5F9',
  surfaceOverlay: '#E2E8F0',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#334155',
  textMuted: '#5B697E',
  textOnFill: '#FFFFFF',
  accent: '#7C3AED',
  accentTint: '#EDE9FE',
  success: '#147839',
  successTint: '#DAF4E8',
  error: '#B91C1C',
  errorTint: '#F9E2E8',
  warning: '#955B06',
  warningTint: '#F8F3E2',
  info: '#0369A1',
  infoTint: '#DEF2FC',
  highlight: '#D97706',
  switchThumb: '#FFFFFF',
  backdrop: '#000000',
  sma20: '#0B5EE7',
  ema20: '#763EF4',
  ema50: '#915D06',
  ema200: '#047285',
};

/** Each weight is its own family, because Android does not synthesise weights of a loaded font. */
export const fontFamilies = {
  sans: {
    regular: 'PlusJakartaSans_400Regular',
    medium: 'PlusJakartaSans_500Medium',
    semibold: 'PlusJakartaSans_600SemiBold',
    bold: 'PlusJakartaSans_700Bold',
  },
  mono: {
    regular: 'JetBrainsMono_400Regular',
    medium: 'JetBrainsMono_400Regular',
    semibold: 'JetBrainsMono_600SemiBold',
    bold: 'JetBrainsMono_600SemiBold',
  },
} as const;

export type FontWeight = keyof typeof fontFamilies.sans;

export const textVariants = {
  display: { fontSize: 32, lineHeight: 40, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  subheading: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
  micro: { fontSize: 10, lineHeight: 14, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;
