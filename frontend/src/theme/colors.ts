export const BRAND_GRADIENT = ['#2563EB', '#1D4ED8'] as const;

export const lightColors = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  /** Tracks, disabled controls and pressed rows. */
  surfaceMuted: '#EEF0F4',
  /** The selected segment of a track. */
  surfaceRaised: '#FFFFFF',
  inverseSurface: '#374151',
  text: '#18181B',
  textSecondary: '#52525B',
  /** Content on `BRAND_GRADIENT`, `inverseSurface` and `scrim`. */
  white: '#FFFFFF',
  whiteOverlay: 'rgba(255, 255, 255, 0.18)',
  /** The first stop of `BRAND_GRADIENT`, equal in both themes. */
  brand: '#2563EB',
  primary: '#2563EB',
  /** Content on `primary`, `success`, `warning` and `danger`. */
  onAccent: '#FFFFFF',
  primarySoft: '#EFF6FF',
  success: '#15803D',
  warning: '#B45309',
  danger: '#B91C1C',
  divider: '#E4E4E7',
  /** Border of a control that its label identifies. */
  border: '#D4D4D8',
  /** Border of a control that only its border identifies; contrast of at least 3. */
  outline: '#71717A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  protein: '#2563EB',
  carbs: '#7C3AED',
  fat: '#0891B2',
};
type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#121212',
  surface: '#1E1E1E',
  surfaceMuted: '#27272A',
  surfaceRaised: '#38383D',
  text: '#FFFFFF',
  textSecondary: '#B3B3B3',
  primary: '#60A5FA',
  onAccent: '#121212',
  primarySoft: '#1B2942',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F87171',
  divider: '#2D2D2D',
  border: '#45454B',
  outline: '#8D8D8D',
  protein: '#60A5FA',
  carbs: '#A78BFA',
  fat: '#22D3EE',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';
/** `text` has a contrast of at least 4.5 on both `fill` (badges) and `softFill` (panels). */
type Tones = Record<Tone, { text: string; fill: string; softFill: string }>;

export const lightTones: Tones = {
  neutral: { text: '#3F3F46', fill: '#EEF0F4', softFill: '#F1F2F5' },
  primary: { text: '#1E40AF', fill: '#DBEAFE', softFill: '#EFF6FF' },
  success: { text: '#166534', fill: '#DCFCE7', softFill: '#F0FDF4' },
  warning: { text: '#92400E', fill: '#FEF3C7', softFill: '#FFF8E1' },
  danger: { text: '#991B1B', fill: '#FEE2E2', softFill: '#FEF2F2' },
};

export const darkTones: Tones = {
  neutral: { text: '#E4E4E7', fill: '#333338', softFill: '#27272A' },
  primary: { text: '#BFDBFE', fill: '#1E3A8A', softFill: '#1B2942' },
  success: { text: '#BBF7D0', fill: '#14532D', softFill: '#14291C' },
  warning: { text: '#FDE68A', fill: '#6B3410', softFill: '#332510' },
  danger: { text: '#FECACA', fill: '#7F1D1D', softFill: '#381A1A' },
};
