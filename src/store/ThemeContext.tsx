import { createContext, type PropsWithChildren, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Theme, themes } from '../constants/theme';
import { useObservable } from '../hooks/useObservable';
import { usePlatform, useServices } from './ServicesContext';

const ThemeContext = createContext<Theme>(themes.light);

export function ThemeProvider({ children }: PropsWithChildren) {
  const { device } = usePlatform();
  const appearance = useObservable(useServices().appearance);
  useEffect(() => device.setAppearance(appearance), [device, appearance]);
  const systemTheme = useSystemTheme();
  const theme = appearance === 'system' ? systemTheme : themes[appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** For a screen that renders without the stored preference. */
export function SystemThemeProvider({ children }: PropsWithChildren) {
  return <ThemeContext value={useSystemTheme()}>{children}</ThemeContext>;
}

function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Theme['colors']) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(themes.light.colors));
  const darkStyles = StyleSheet.create(buildStyles(themes.dark.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
