import {
  capitalize,
  isKcalKnown,
  MACRO_NAMES,
  MACROS,
  type Dish,
  type Macro,
} from '@dishvane/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, Text } from '@/components/base';
import { formatCalories, formatRange } from '@/components/dish/dishText';
import { useStyles, useTheme, type ColorName, type Theme } from '@/theme';

import { DetailCard } from './DetailCard';

const MACRO_COLORS: Record<Macro, ColorName> = {
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'fat',
};
/** A full bar stands for at least this weight, so that bars compare across dishes. */
const MIN_FULL_BAR_G = 100;
const NAME_WIDTH = 56;
const AMOUNT_WIDTH = 76;
/** The two columns grow with the font scale up to this factor, which still fits 320 points. */
const MAX_COLUMN_SCALE = 1.7;

function MacroBar({ dish, macro }: { dish: Dish; macro: Macro }) {
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().colors[MACRO_COLORS[macro]];
  const columnScale = Math.min(useWindowDimensions().fontScale, MAX_COLUMN_SCALE);
  const fullBarG = Math.max(MIN_FULL_BAR_G, ...MACROS.map((key) => dish[key]));
  return (
    <View accessible style={styles.row}>
      <Text
        variant="bodySmall"
        color="textSecondary"
        style={{ minWidth: NAME_WIDTH * columnScale }}
      >
        {capitalize(MACRO_NAMES[macro])}
      </Text>
      <View style={styles.track}>
        <View
          style={[styles.bar, { backgroundColor, width: `${(100 * dish[macro]) / fullBarG}%` }]}
        />
      </View>
      <Text variant="bodySmall" align="right" style={{ minWidth: AMOUNT_WIDTH * columnScale }}>
        {formatRange(dish.analysis.nutrition[macro])} g
      </Text>
    </View>
  );
}

function describeSource({ isRecognized, analysis }: Dish): string {
  if (analysis.nutrition.isKcalPrinted) return 'The calories come from the menu.';
  return isRecognized
    ? 'Estimated from a typical recipe and restaurant portion.'
    : "We can't estimate a dish that we don't know.";
}

export function NutritionCard({ dish }: { dish: Dish }) {
  const isKnown = isKcalKnown(dish.analysis);
  return (
    <DetailCard
      title={isKnown ? formatCalories(dish) : 'Nutrition unknown'}
      trailing={isKnown && <Badge label="Estimate" tone="primary" />}
    >
      {dish.isRecognized &&
        MACROS.map((macro) => <MacroBar key={macro} dish={dish} macro={macro} />)}
      <Text variant="caption" color="textSecondary">
        {describeSource(dish)}
      </Text>
    </DetailCard>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    track: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
    bar: { flex: 1, borderRadius: radii.pill },
  });
