import {
  formatInteger,
  MACRO_NAMES,
  MACROS,
  selectCombinations,
  type Combination,
  type Dish,
  type ProfileFields,
} from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconTile, Text, Touchable } from '@/components/base';
import { formatMenuName } from '@/components/dish/formatMenuName';
import { useAccountStore } from '@/store';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '@/theme';

interface CombinationsProps {
  dishes: Dish[];
  profile: ProfileFields;
  onDishPress: (dish: Dish) => void;
}

function formatTotals({ intake }: Combination): string {
  const macros = MACROS.map((macro) => `${intake[macro]}\u00a0g\u00a0${MACRO_NAMES[macro]}`);
  return [`≈ ${formatInteger(intake.kcal)} kcal`, ...macros].join(' · ');
}

function LockedCombinations() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Paywall')} style={styles.row}>
      <IconTile icon="lock-closed" size={40} />
      <View style={styles.rowText}>
        <Text variant="button">Meal combinations</Text>
        <Text variant="bodySmall" color="textSecondary">
          Premium pairs dishes to fit your calories and macros.
        </Text>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Card>
  );
}

/** The premium list of dishes to order together. Nothing is advertised where none would fit. */
export const Combinations = memo(function Combinations({
  dishes,
  profile,
  onDishPress,
}: CombinationsProps) {
  const styles = useStyles(createStyles);
  const isPremium = useAccountStore((state) => state.tier === 'premium');
  const combinations = selectCombinations(dishes, profile);
  if (!isPremium) return combinations.length > 0 && <LockedCombinations />;

  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="heading">
          Meal combinations
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {combinations.length > 0
            ? 'Dishes that together come closest to your targets for one meal.'
            : 'No two dishes on this menu fit your targets together, so order just one.'}
        </Text>
      </View>
      {combinations.map((combination, index) => (
        <Card key={index} style={styles.combination}>
          {combination.dishes.map((dish) => (
            <Touchable key={dish.id} onPress={() => onDishPress(dish)} style={styles.row}>
              <Text variant="label" style={styles.rowText}>
                {formatMenuName(dish.translatedName ?? dish.name)}
              </Text>
              <Icon name="chevron-forward" size={16} color="textSecondary" />
            </Touchable>
          ))}
          <Text variant="caption" color="textSecondary">
            {formatTotals(combination)}
          </Text>
        </Card>
      ))}
    </View>
  );
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.md, marginTop: spacing.md },
    combination: { paddingTop: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
    rowText: { flex: 1 },
  });
