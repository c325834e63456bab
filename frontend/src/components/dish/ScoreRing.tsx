import { getVerdictLabel, isRecommendable, type Dish, type Verdict } from '@dishvane/core';
import { StyleSheet, View } from 'react-native';

import { Ring, Text } from '@/components/base';
import type { ColorName } from '@/theme';

const VERDICT_COLORS: Record<Verdict, ColorName> = {
  top_pick: 'success',
  ok: 'warning',
  avoid: 'danger',
};

interface ScoreRingProps {
  dish: Dish;
  size?: number;
  animated?: boolean;
}

export function ScoreRing({ dish, ...ringProps }: ScoreRingProps) {
  const isDoubtfulPick = dish.verdict === 'top_pick' && !isRecommendable(dish);
  const color = VERDICT_COLORS[isDoubtfulPick ? 'ok' : dish.verdict];
  return (
    <View style={styles.container}>
      <Ring value={dish.score} label="Score" color={color} {...ringProps} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {getVerdictLabel(dish)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', gap: 2 } });
