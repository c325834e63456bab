import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 28, lineHeight: 35, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
