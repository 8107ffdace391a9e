import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from '../hooks/usePreferences';
import { createTheme, type Theme } from '../styles/theme';

const ThemeContext = createContext(createTheme('dark', 'green'));

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preferredTheme = usePreferences((preferences) => preferences.theme);
  const upColor = usePreferences((preferences) => preferences.upColor);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preferredTheme === 'system' ? systemScheme : preferredTheme;
  const theme = useMemo(() => createTheme(scheme, upColor), [scheme, upColor]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
