import { darkPalette, lightPalette, type Palette } from './tokens';

export type ColorScheme = 'dark' | 'light';

/** The colour of a rising price: `green` pairs with a red fall, `red` with a blue fall. */
export type UpColor = 'green' | 'red';

/** `up` and `down` follow the user's `UpColor`; `success` and `error` never change. */
export interface ThemeColors extends Palette {
  up: string;
  upTint: string;
  down: string;
  downTint: string;
  card: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export type Tone = 'neutral' | 'accent' | 'up' | 'down' | 'success' | 'error' | 'warning' | 'info';

export function createTheme(scheme: ColorScheme, upColor: UpColor): Theme {
  const palette = scheme === 'dark' ? darkPalette : lightPalette;
  const [up, down] =
    upColor === 'green' ? (['success', 'error'] as const) : (['error', 'info'] as const);
  return {
    scheme,
    colors: {
      ...palette,
      up: palette[up],
      upTint: palette[`${up}Tint`],
      down: palette[down],
      downTint: palette[`${down}Tint`],
      card: scheme === 'dark' ? palette.background : palette.surface,
    },
  };
}

/** Returns the colour names of a tone's foreground and of the tint behind it. */
export function getToneColors(tone: Tone): { foreground: ColorName; tint: ColorName } {
  return tone === 'neutral'
    ? { foreground: 'textSecondary', tint: 'surfaceOverlay' }
    : { foreground: tone, tint: `${tone}Tint` };
}
