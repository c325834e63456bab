import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, IconButton, Text, Touchable } from '@/components/base';
import { getRestaurantLabel } from '@/components/scan/scanLabels';
import { ScanRow } from '@/components/scan/ScanRow';
import type { ScanSummary } from '@/store';
import { useStyles, type Theme } from '@/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  summary: ScanSummary;
  /** Shows a Delete button, as the alternative to the swipe. */
  isEditing: boolean;
  onOpen: (scanId: string) => void;
  onDelete: (scanId: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  summary,
  isEditing,
  onOpen,
  onDelete,
}: HistoryRowProps) {
  const styles = useStyles(createStyles);
  const [isSwiped, setIsSwiped] = useState(false);
  const deleteScan = () => onDelete(summary.id);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.actions}>
          {/* A button behind a closed row would still take keyboard and screen reader focus. */}
          {isSwiped && (
            <Touchable onPress={deleteScan} style={styles.deleteButton}>
              <Icon name="trash" size={22} color="onAccent" />
              <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.4}>
                Delete
              </Text>
            </Touchable>
          )}
        </View>
      )}
    >
      <View style={styles.card}>
        <ScanRow
          summary={summary}
          showsLanguage
          onPress={() => !isSwiped && onOpen(summary.id)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={deleteScan}
        />
      </View>
      {isEditing && (
        <IconButton
          icon="trash"
          color="danger"
          label={`Delete ${getRestaurantLabel(summary.restaurantName)}`}
          onPress={deleteScan}
        />
      )}
    </Swipeable>
  );
});

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.md / 2,
      paddingHorizontal: spacing.lg,
    },
    card: { flex: 1 },
    actions: { width: 88, paddingVertical: spacing.md / 2, paddingRight: spacing.lg },
    deleteButton: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.danger,
    },
  });
