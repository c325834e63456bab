import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

const lightCache = new WeakMap<object, unknown>();
const darkCache = new WeakMap<object, unknown>();

/** Returns `createStyles(theme)`, computed once per theme and shared by all component instances. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  const cache = theme.isDark ? darkCache : lightCache;
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  // The entry for `createStyles` is always its own return value.
  return cache.get(createStyles) as Styles;
}
