export { BRAND_GRADIENT, type ColorName, type Tone } from './colors';
export { createNavigationTheme, createPaperTheme } from './libraryThemes';
export { MIN_TOUCH_SIZE } from './spacing';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { Theme } from './themes';
export type { TextVariant } from './typography';
export { useStyles } from './useStyles';
