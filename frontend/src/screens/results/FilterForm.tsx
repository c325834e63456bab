import { formatInteger } from '@dishvane/core';
import { useBottomSheet } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Button, Chip, ChipGroup, Text } from '@/components/base';
import { formatDishCount } from '@/components/scan/scanLabels';
import { useStyles, type Theme } from '@/theme';

import { countActiveFilters, EMPTY_FILTER, type DishFilter } from './resultRows';

const MAX_KCAL_OPTIONS = [null, 400, 500, 600, 800, 1000];

interface FilterFormProps {
  filter: DishFilter;
  matchCount: number;
  onChange: (changes: Partial<DishFilter>) => void;
}

/** The content of the Filter sheet. Changes apply at once, behind the sheet. */
export function FilterForm({ filter, matchCount, onChange }: FilterFormProps) {
  const styles = useStyles(createStyles);
  const sheet = useBottomSheet();

  return (
    <>
      <View style={styles.row}>
        <Text role="heading" variant="title" style={styles.rowText}>
          Filter
        </Text>
        <Button
          label="Reset"
          variant="text"
          size="small"
          disabled={countActiveFilters(filter) === 0}
          onPress={() => onChange(EMPTY_FILTER)}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.rowText}>
          <Text variant="button">Hide conflicts</Text>
          <Text variant="bodySmall" color="textSecondary">
            Dishes that clash with your allergies or diet, and those marked Ask staff.
          </Text>
        </View>
        <Switch
          aria-label="Hide conflicts"
          value={filter.hidesConflicts}
          onValueChange={(hidesConflicts) => onChange({ hidesConflicts })}
        />
      </View>
      <Text variant="button">Maximum calories</Text>
      <ChipGroup label="Maximum calories">
        {MAX_KCAL_OPTIONS.map((maxKcal) => (
          <Chip
            key={String(maxKcal)}
            role="radio"
            label={maxKcal === null ? 'Any' : `${formatInteger(maxKcal)} kcal`}
            selected={filter.maxKcal === maxKcal}
            onPress={() => onChange({ maxKcal })}
          />
        ))}
      </ChipGroup>
      <Button
        label={`Show ${formatDishCount(matchCount)}`}
        onPress={() => sheet.close()}
        style={styles.closeButton}
      />
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    rowText: { flex: 1 },
    closeButton: { marginTop: spacing.md },
  });
