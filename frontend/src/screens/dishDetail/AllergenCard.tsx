import { getAllergenName, type DishSnapshot } from '@dishvane/core';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base';
import { AllergenBadge } from '@/components/dish/AllergenBadge';
import { sortByPresence } from '@/components/dish/sortByPresence';
import { useStyles, type Theme } from '@/theme';

import { DetailCard } from './DetailCard';
import { MenuQuote } from './MenuQuote';

/** The allergens that `Warnings` does not show, and the menu's general notice. */
export function AllergenCard({ snapshot: { dish, notices } }: { snapshot: DishSnapshot }) {
  const styles = useStyles(createStyles);
  const findings = sortByPresence(dish.analysis.allergens).filter(
    (finding) => !dish.exclusions.some(({ allergen }) => allergen === finding.allergen)
  );
  const menuTexts = [...new Set(findings.map(({ menuText }) => menuText))];
  const hasOwnAllergen = findings.length < dish.analysis.allergens.length;
  return (
    <DetailCard title={hasOwnAllergen ? 'Other allergens' : 'Allergens'}>
      {menuTexts.map((menuText) => (
        <View key={menuText} style={styles.group}>
          <MenuQuote dish={dish} menuText={menuText} tone="neutral" />
          {findings
            .filter((finding) => finding.menuText === menuText)
            .map(({ allergen, level, explanation }) => (
              <View key={allergen} accessible style={styles.finding}>
                <AllergenBadge
                  foodName={getAllergenName(allergen)}
                  level={level}
                  isExcluded={false}
                />
                <Text variant="bodySmall" color="textSecondary" style={styles.explanation}>
                  {explanation}
                </Text>
              </View>
            ))}
        </View>
      ))}
      {(findings.length === 0 || !dish.isRecognized) && (
        <Text variant="bodySmall" color="textSecondary">
          {dish.isRecognized
            ? "Nothing in the menu's words points to one, but menus don't list every ingredient."
            : "We don't know this dish, so it could contain any allergen."}
        </Text>
      )}
      {notices.length > 0 && (
        <Text variant="bodySmall" color="textSecondary">
          For the whole menu: “{notices.join(' ')}”
        </Text>
      )}
      <Text variant="label">Confirm with staff.</Text>
    </DetailCard>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    group: {
      gap: spacing.sm,
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    finding: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    explanation: { flexGrow: 1, flexBasis: 160 },
  });
