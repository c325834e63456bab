import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorName, type TextVariant } from '@/theme';

/** Large variants scale less, as in Dynamic Type, so that a word still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
