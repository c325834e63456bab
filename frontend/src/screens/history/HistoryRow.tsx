import { createContext, memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base';
import { getRestaurantLabel } from '@/components/scan/scanLabels';
import { ScanRow } from '@/components/scan/ScanRow';
import type { ScanSummary } from '@/store';
import { useStyles, type Theme } from '@/theme';

import { SwipeToDelete } from './SwipeToDelete';

/** The rows that show above the keyboard. */
export const UNCOVERED_ROW_COUNT = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** The scans that match the current query. The list's own data follows after the frame. */
export const MatchingScansContext = createContext<ScanSummary[]>([]);

interface HistoryRowProps {
  summary: ScanSummary;
  /** Shows a Delete button, as the alternative to the swipe. */
  isEditing: boolean;
  onOpen: (scanId: string) => void;
  onDelete: (scanId: string) => void;
}

function DeletableScanRow({ summary, isEditing, onOpen, onDelete }: HistoryRowProps) {
  const styles = useStyles(createStyles);
  const deleteScan = () => onDelete(summary.id);
  const scanRow = (
    <ScanRow
      summary={summary}
      showsLanguage
      onPress={() => onOpen(summary.id)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={deleteScan}
    />
  );
  return isEditing ? (
    <View style={[styles.row, styles.editingRow]}>
      <View style={styles.card}>{scanRow}</View>
      <IconButton
        icon="trash"
        color="danger"
        label={`Delete ${getRestaurantLabel(summary.restaurantName)}`}
        onPress={deleteScan}
      />
    </View>
  ) : (
    <SwipeToDelete itemId={summary.id} onDelete={deleteScan} style={styles.row}>
      {scanRow}
    </SwipeToDelete>
  );
}

/** An uncovered row shows the current match at `index`. Screen readers skip an outdated row. */
export const HistoryRow = memo(function HistoryRow({
  index,
  summary: listedSummary,
  isEditing,
  onOpen,
  onDelete,
}: HistoryRowProps & { index: number }) {
  const match = use(MatchingScansContext)[index];
  const summary = match && index < UNCOVERED_ROW_COUNT ? match : listedSummary;
  return (
    <View collapsable={false} aria-hidden={summary !== match}>
      <DeletableScanRow
        summary={summary}
        isEditing={isEditing}
        onOpen={onOpen}
        onDelete={onDelete}
      />
    </View>
  );
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { marginVertical: spacing.md / 2, marginHorizontal: spacing.lg },
    editingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    card: { flex: 1 },
  });
