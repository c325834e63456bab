import { getAllergenName, isPresent, type DishSnapshot } from '@dishvane/core';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base';
import { AllergenBadge } from '@/components/dish/AllergenBadge';
import { useStyles, type Theme } from '@/theme';

import { DetailCard } from './DetailCard';
import { Evidence } from './Evidence';

/** The allergens that `Warnings` does not show, and the menu's general notice. */
export function AllergenCard({ snapshot: { dish, notices } }: { snapshot: DishSnapshot }) {
  const styles = useStyles(createStyles);
  const findings = dish.analysis.allergens
    .filter((finding) => !dish.exclusions.some(({ allergen }) => allergen === finding.allergen))
    .sort((left, right) => Number(isPresent(right)) - Number(isPresent(left)));
  const hasOwnAllergen = findings.length < dish.analysis.allergens.length;
  return (
    <DetailCard title={hasOwnAllergen ? 'Other allergens' : 'Allergens'}>
      {findings.map((finding) => (
        <View key={finding.allergen} style={styles.finding}>
          <AllergenBadge
            foodName={getAllergenName(finding.allergen)}
            level={finding.level}
            isExcluded={false}
          />
          <Evidence dish={dish} finding={finding} tone="neutral" />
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

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    finding: { alignItems: 'flex-start', gap: spacing.xs, marginBottom: spacing.xs },
  });
