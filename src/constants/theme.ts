import type { TextStyle } from 'react-native';

/** Colors that are the same in both themes. */
export const palette = {
  white: '#ffffff',
  black: '#1d1d1d',
  brand: '#0f7048',
  highlight: '#facc15',
  gold: '#dcb000',
  silver: '#a9b1bc',
  bronze: '#c98544',
  scrim: '#000000',
} as const;

const lightColors = {
  background: '#ffffff',
  surface: '#eeeeee',
  border: '#cccccc',
  borderStrong: '#888888',
  text: '#1d1d1d',
  textSecondary: '#555555',
  textInverse: '#ffffff',
  /** Text on a format color. */
  textOnColor: '#ffffff',
  /** Text on the highlight and medal colors. */
  textOnHighlight: '#1d1d1d',
  success: '#177901',
  successSurface: '#e3efe1',
  error: '#cc0000',
  errorSurface: '#fae6e6',
  warning: '#7d6200',
  warningSurface: '#fdf4d0',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#1d1d1d',
  surface: '#2e2e2e',
  border: '#444444',
  borderStrong: '#888888',
  text: '#ffffff',
  textSecondary: '#aaaaaa',
  textInverse: '#1d1d1d',
  textOnColor: '#ffffff',
  textOnHighlight: '#1d1d1d',
  success: '#5cc561',
  successSurface: '#253525',
  error: '#ff7070',
  errorSurface: '#3d2828',
  warning: '#facc15',
  warningSurface: '#3a341c',
};

export type ColorScheme = 'light' | 'dark';

export type Theme = { scheme: ColorScheme; colors: Record<ColorName, string> };

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 12 } as const;

export const radii = { badge: 4, card: 8, input: 8, button: 12, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 50, input: 54, header: 52, tabBar: 54 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

/** Reanimated skips these transitions when the system's Reduce Motion setting is on. */
export const transition = { duration: 200 } as const;

export const fonts = {
  regular: 'Oswald_400Regular',
  medium: 'Oswald_500Medium',
  display: 'BarlowCondensed_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.medium, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 27 },
  subheading: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  tab: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 24 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, textTransform: 'uppercase' },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  scoreLarge: { fontFamily: fonts.display, fontSize: 40, lineHeight: 46 },
  score: { fontFamily: fonts.display, fontSize: 30, lineHeight: 34 },
  scoreMedium: { fontFamily: fonts.display, fontSize: 22, lineHeight: 26 },
  scoreSmall: { fontFamily: fonts.display, fontSize: 16, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
