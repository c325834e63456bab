import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme, type ColorName, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the text colour of a tone. */
  tone?: Tone;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text', tone }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  );
}
