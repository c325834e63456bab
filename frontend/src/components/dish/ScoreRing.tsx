import { getVerdictLabel, type Dish, type VerdictLabel } from '@dishvane/core';
import { StyleSheet, View } from 'react-native';

import { Ring, Text } from '@/components/base';
import type { ColorName } from '@/theme';

const VERDICT_COLORS: Record<VerdictLabel, ColorName> = {
  'Top pick': 'success',
  'May fit': 'warning',
  OK: 'warning',
  'Ask staff': 'warning',
  Avoid: 'danger',
};

interface ScoreRingProps {
  dish: Dish;
  size?: number;
  animated?: boolean;
}

export function ScoreRing({ dish, ...ringProps }: ScoreRingProps) {
  const label = getVerdictLabel(dish);
  const color = VERDICT_COLORS[label];
  return (
    <View style={styles.container}>
      <Ring value={dish.score} label="Score" color={color} {...ringProps} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', gap: 2 } });
