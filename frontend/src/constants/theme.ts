import { configureFonts, DefaultTheme, type MD3Theme, useTheme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { chip: 8, card: 12, summary: 16, sheet: 24, header: 40 } as const;
export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 600;
export const TAB_BAR_HEIGHT = 66;

// One family per weight: Android replaces a runtime-loaded font that is asked to be bold.
export const fontFamilies = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
} as const;

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'leave' | 'neutral';

/** `main` is readable on `container`, the surface and the background; `onMain` on `main`. */
export interface ToneColors {
  main: string;
  onMain: string;
  container: string;
  /** Fills a button or a toast, under `onSolid`. Dark mode's pale reds and oranges look alike. */
  solid: string;
}

export interface AppTheme extends MD3Theme {
  tones: Record<Tone, ToneColors>;
  /** The app bar and summary cards. Dark mode's primary is too bright for such large areas. */
  brand: { background: string; text: string };
  onSolid: string;
  cardShadow: string;
  /** A break's map pin. The light warning tone is too similar to the error tone for a pin. */
  warningPin: string;
}

type Font = MD3Theme['fonts']['bodyMedium'];

function defineFont(weight: keyof typeof fontFamilies, fontSize: number, lineHeight: number): Font {
  return {
    fontFamily: fontFamilies[weight],
    fontWeight: '400',
    letterSpacing: 0,
    fontSize,
    lineHeight,
  };
}

const fonts = {
  ...configureFonts({
    config: {
      displayLarge: defineFont('bold', 56, 68),
      displayMedium: defineFont('bold', 48, 60),
      displaySmall: defineFont('bold', 36, 46),
      headlineLarge: defineFont('bold', 32, 42),
      headlineMedium: defineFont('bold', 28, 36),
      headlineSmall: defineFont('bold', 22, 30),
      titleLarge: defineFont('bold', 20, 28),
      titleMedium: defineFont('bold', 16, 22),
      titleSmall: defineFont('bold', 15, 21),
      labelLarge: defineFont('bold', 14, 20),
      labelMedium: defineFont('bold', 12, 16),
      labelSmall: defineFont('semiBold', 12, 16),
      bodyLarge: defineFont('regular', 16, 22),
      bodyMedium: defineFont('regular', 15, 21),
      bodySmall: defineFont('regular', 13, 18),
    },
  }),
  default: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 } as const,
};

interface Palette extends Pick<AppTheme, 'tones' | 'brand' | 'cardShadow' | 'warningPin'> {
  background: string;
  surface: string;
  raisedSurface: string;
  text: string;
  secondaryText: string;
  disabledSurface: string;
  disabledText: string;
  outline: string;
  divider: string;
}

const lightPalette: Palette = {
  tones: {
    primary: { main: '#006CAB', onMain: '#FFFFFF', container: '#D8E9F9', solid: '#006CAB' },
    success: { main: '#17753F', onMain: '#FFFFFF', container: '#DCF3E3', solid: '#17753F' },
    warning: { main: '#A34E00', onMain: '#FFFFFF', container: '#FFEBD2', solid: '#A34E00' },
    error: { main: '#B3261E', onMain: '#FFFFFF', container: '#FCE4E1', solid: '#B3261E' },
    leave: { main: '#00696E', onMain: '#FFFFFF', container: '#D5F1F1', solid: '#00696E' },
    neutral: { main: '#4A5565', onMain: '#FFFFFF', container: '#E6EAF0', solid: '#4A5565' },
  },
  brand: { background: '#006CAB', text: '#FFFFFF' },
  cardShadow: '0 1px 2px rgba(23, 32, 43, 0.14)',
  warningPin: '#BA5C00',
  background: '#F3F6FA',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  text: '#17202B',
  secondaryText: '#566273',
  disabledSurface: '#ECF0F5',
  disabledText: '#8A95A5',
  outline: '#737F8F',
  divider: '#DDE3EB',
};

const darkPalette: Palette = {
  tones: {
    primary: { main: '#8CCBFF', onMain: '#00304F', container: '#153A57', solid: '#0F74B8' },
    success: { main: '#7BD99A', onMain: '#00361A', container: '#153B25', solid: '#1E8449' },
    warning: { main: '#FFB870', onMain: '#452300', container: '#472C0E', solid: '#B35900' },
    error: { main: '#FFB4AB', onMain: '#5C0B07', container: '#4F1D1A', solid: '#C9372D' },
    leave: { main: '#7FD5DA', onMain: '#003538', container: '#10393C', solid: '#007E84' },
    neutral: { main: '#A9B4C2', onMain: '#17202B', container: '#2A333F', solid: '#5F6C7E' },
  },
  brand: { background: '#0B4469', text: '#F0F7FF' },
  cardShadow: '0 1px 2px rgba(0, 0, 0, 0.4)',
  warningPin: '#FFB870',
  background: '#10151B',
  surface: '#1A212A',
  raisedSurface: '#242D38',
  text: '#E6EAF0',
  secondaryText: '#A9B4C2',
  disabledSurface: '#232B35',
  disabledText: '#6B7684',
  outline: '#7D8998',
  divider: '#2F3945',
};

/** Assigns every Material 3 role, so that none of Paper's default purple shows through. */
function createTheme(baseTheme: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  const { tones, brand, cardShadow, warningPin, raisedSurface } = palette;
  const colors: MD3Theme['colors'] = {
    primary: tones.primary.main,
    onPrimary: tones.primary.onMain,
    primaryContainer: tones.primary.container,
    onPrimaryContainer: palette.text,
    secondary: tones.neutral.main,
    onSecondary: tones.neutral.onMain,
    secondaryContainer: tones.primary.container,
    onSecondaryContainer: palette.text,
    tertiary: tones.leave.main,
    onTertiary: tones.leave.onMain,
    tertiaryContainer: tones.leave.container,
    onTertiaryContainer: tones.leave.main,
    error: tones.error.main,
    onError: tones.error.onMain,
    errorContainer: tones.error.container,
    onErrorContainer: tones.error.main,
    background: palette.background,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: tones.neutral.container,
    onSurfaceVariant: palette.secondaryText,
    surfaceDisabled: palette.disabledSurface,
    onSurfaceDisabled: palette.disabledText,
    outline: palette.outline,
    outlineVariant: palette.divider,
    inverseSurface: inversePalette.raisedSurface,
    inverseOnSurface: inversePalette.text,
    inversePrimary: inversePalette.tones.primary.main,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: 'rgba(8, 12, 17, 0.6)',
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: raisedSurface,
      level3: raisedSurface,
      level4: raisedSurface,
      level5: raisedSurface,
    },
  };
  return { ...baseTheme, fonts, colors, tones, brand, onSolid: '#FFFFFF', cardShadow, warningPin };
}

const darkBaseTheme: MD3Theme = { ...DefaultTheme, dark: true, mode: 'adaptive' };

export const lightTheme = createTheme(DefaultTheme, lightPalette, darkPalette);
export const darkTheme = createTheme(darkBaseTheme, darkPalette, lightPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
