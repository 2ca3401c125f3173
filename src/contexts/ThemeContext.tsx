import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { themes, type Theme } from '@/constants/theme';
import { usePreferencesStore } from '@/store/preferences';

const ThemeContext = createContext<Theme>(themes.light);

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = usePreferencesStore((state) => state.themePreference);
  const theme = themes[preference === 'system' ? systemScheme : preference];

  // The native root view is visible during screen transitions and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
