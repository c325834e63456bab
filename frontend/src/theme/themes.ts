import { darkColors, darkTones, lightColors, lightTones } from './colors';
import { radii } from './radii';
import { darkShadows, lightShadows } from './shadows';
import { spacing } from './spacing';
import { typography } from './typography';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  shadows: lightShadows,
  spacing,
  radii,
  typography,
};
export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  shadows: darkShadows,
};
