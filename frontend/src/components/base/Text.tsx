import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useStyles, type ColorName, type TextVariant, type Theme, type Tone } from '@/theme';

/** Large variants scale less, as in Dynamic Type, so that a word still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides `color` with the text colour of a tone. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  const { variants, colors, tones } = useStyles(createStyles);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        variants[variant],
        tone ? tones[tone] : colors[color],
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const createStyles = ({ colors, tones, typography }: Theme) => ({
  variants: StyleSheet.create(typography),
  colors: StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
  ),
  tones: StyleSheet.create(
    Object.fromEntries(Object.entries(tones).map(([name, { text }]) => [name, { color: text }]))
  ),
});
