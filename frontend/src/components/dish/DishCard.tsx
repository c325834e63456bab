import {
  capitalize,
  getVerdictLabel,
  isKcalKnown,
  isPresent,
  MACRO_NAMES,
  MACROS,
  type Dish,
} from '@dishvane/core';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card, Text } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

import {
  AllergenBadge,
  getAllergenBadgeLabel,
  listAllergenBadges,
  type AllergenBadgeProps,
} from './AllergenBadge';
import { formatCalories, formatRange, formatSubtitle } from './dishText';
import { formatMenuName } from './formatMenuName';
import { ScoreRing } from './ScoreRing';

interface DishCardProps {
  dish: Dish;
  /** Adds the dish's tips below the reason. */
  showsTips?: boolean;
  /** True in a list that shows the section as a heading. */
  hidesSection?: boolean;
  onPress: (dish: Dish) => void;
  style?: StyleProp<ViewStyle>;
}

/** Joins the possible allergens that are not the diner's own into one badge, to keep cards short. */
function listCardBadges(dish: Dish): AllergenBadgeProps[] {
  const badges = listAllergenBadges(dish);
  const separateBadges = badges.filter((badge) => badge.isExcluded || isPresent(badge));
  const foodName = badges
    .slice(separateBadges.length)
    .map((badge) => badge.foodName)
    .join(', ');
  return foodName
    ? [...separateBadges, { foodName, level: 'possible', isExcluded: false }]
    : badges;
}

/** The no-break spaces and word joiners allow a line break only between two macros. */
function formatMacros({ analysis: { nutrition } }: Dish): string {
  return MACROS.map((macro) =>
    [capitalize(MACRO_NAMES[macro]), formatRange(nutrition[macro]), 'g'].join('\u00a0')
  )
    .join('\u00a0· ')
    .replaceAll('–', '–\u2060');
}

export const DishCard = memo(function DishCard({
  dish,
  showsTips,
  hidesSection,
  onPress,
  style,
}: DishCardProps) {
  const styles = useStyles(createStyles);
  const name = formatMenuName(dish.name);
  const subtitle = formatSubtitle(dish, hidesSection ? null : dish.section);
  const badges = listCardBadges(dish);
  const calories = isKcalKnown(dish.analysis) ? formatCalories(dish) : 'Nutrition unknown';
  const tips = showsTips ? dish.tips.join(' ') : '';
  const accessibleName = [
    name,
    `Score ${dish.score}, ${getVerdictLabel(dish)}`,
    dish.reason,
    tips,
    ...badges.map(getAllergenBadgeLabel),
    subtitle,
    calories,
  ];
  return (
    <Card
      aria-label={accessibleName.filter(Boolean).join(', ')}
      onPress={() => onPress(dish)}
      style={[styles.card, style]}
    >
      <View style={styles.header}>
        <View style={styles.details}>
          <Text variant="heading">{name}</Text>
          {subtitle !== '' && (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          )}
          <Text variant="label" style={styles.calories}>
            {calories}
          </Text>
          {dish.isRecognized && (
            <Text variant="caption" color="textSecondary">
              {formatMacros(dish)}
            </Text>
          )}
        </View>
        <ScoreRing dish={dish} />
      </View>
      <Text variant="bodySmall">{dish.reason}</Text>
      {tips !== '' && (
        <Text variant="bodySmall" color="primary">
          {tips}
        </Text>
      )}
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge, index) => (
            <AllergenBadge key={index} {...badge} />
          ))}
        </View>
      )}
    </Card>
  );
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md },
    header: { flexDirection: 'row', gap: spacing.xs },
    details: { flex: 1 },
    calories: { marginTop: spacing.xs },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  });
