import { getVerdictLabel, type Dish, type Verdict } from '@dishvane/core';
import { StyleSheet, View } from 'react-native';

import { Ring, Text } from '@/components/base';
import type { ColorName } from '@/theme';

const VERDICT_COLORS: Record<Verdict, ColorName> = {
  top_pick: 'success',
  ok: 'warning',
  avoid: 'danger',
};

export function ScoreRing({ dish, size }: { dish: Dish; size?: number }) {
  const color = VERDICT_COLORS[dish.verdict];
  return (
    <View style={styles.container}>
      <Ring value={dish.score} label="Score" color={color} size={size} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {getVerdictLabel(dish)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', gap: 2 } });
