import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useTheme, type ColorName, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the text colour of a tone. */
  tone?: Tone;
}

/** An icon has no size until its font loads. After a failure, the first icon requests it again. */
export function preloadIconFont(): void {
  Ionicons.loadFont().catch(() => undefined);
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text', tone }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  );
});
