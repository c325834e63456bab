import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  mode: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Providers nest: the camera screen forces `mode="dark"` for its subtree. */
export function ThemeProvider({ mode, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
