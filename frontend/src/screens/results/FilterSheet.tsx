import { formatInteger } from '@dishvane/core';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Chip, ChipGroup, Text } from '@/components/base';
import { formatDishCount } from '@/components/scan/scanLabels';
import { useStyles, type Theme } from '@/theme';

import { countActiveFilters, EMPTY_FILTER, type DishFilter } from './resultRows';

const MAX_KCAL_OPTIONS = [null, 400, 500, 600, 800, 1000];

interface FilterSheetProps {
  filter: DishFilter;
  matchCount: number;
  onChange: (filter: DishFilter) => void;
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close filter"
    />
  );
}

/** Opens when it mounts. Changes apply at once, behind the sheet. */
export function FilterSheet({ filter, matchCount, onChange, onClose }: FilterSheetProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      topInset={insets.top}
      backdropComponent={Backdrop}
      // The defaults expose the sheet, its handle and its background as sliders without a value.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      handleComponent={null}
      backgroundComponent={null}
      onClose={onClose}
    >
      <BottomSheetScrollView
        style={styles.sheet}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View role="dialog" aria-modal aria-label="Filter" style={styles.content}>
          <View style={styles.handle} />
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
              onValueChange={(hidesConflicts) => onChange({ ...filter, hidesConflicts })}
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
                onPress={() => onChange({ ...filter, maxKcal })}
              />
            ))}
          </ChipGroup>
          <Button
            label={`Show ${formatDishCount(matchCount)}`}
            onPress={() => sheetRef.current?.close()}
            style={styles.closeButton}
          />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    sheet: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    rowText: { flex: 1 },
    closeButton: { marginTop: spacing.md },
  });
