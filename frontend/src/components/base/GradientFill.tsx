import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { BRAND_GRADIENT } from '@/theme';

/** Covers its parent with the diagonal brand gradient. */
export function GradientFill({ borderRadius }: { borderRadius: number }) {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
