import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import { Card, Icon, IconTile, Text } from '@/components/base';
import { formatMenuName } from '@/components/dish/formatMenuName';
import { useScanStore, type ScanSummary } from '@/store';
import { useStyles, type Theme } from '@/theme';

import { formatDishCount, formatScanDate, getLanguageName, getRestaurantLabel } from './scanLabels';

const LOAD_TIMEOUT_MS = 150;
/** The window width, at a font scale of 1, below which the text needs the icon's space. */
const MIN_WIDTH_FOR_ICON = 280;

// React skips constant elements when a search gives the row another scan.
const SOURCE_ICONS = { photo: <IconTile icon="restaurant" />, link: <IconTile icon="link" /> };
const CHEVRON_ICON = <Icon name="chevron-forward" color="outline" />;

interface ScanRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  summary: ScanSummary;
  onPress: () => void;
  showsLanguage?: boolean;
}

export function ScanRow({ summary, onPress, showsLanguage = false, ...props }: ScanRowProps) {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const today = useScanStore((state) => state.today);
  const refreshBestPick = useScanStore((state) => state.refreshBestPick);
  const prefetchScan = useScanStore((state) => state.prefetchScan);
  const bestPickName = summary.bestPickName && formatMenuName(summary.bestPickName);

  // Only the rows on screen are scored again after an allergy changes, not the whole history.
  useEffect(() => {
    if (summary.bestPickName === undefined) void refreshBestPick(summary.id);
  }, [summary, refreshBestPick]);

  /** Reading the scan first spares Results a frame with a spinner. */
  function openScan(): void {
    const timeout = new Promise((resolve) => setTimeout(resolve, LOAD_TIMEOUT_MS));
    void Promise.race([prefetchScan(summary.id), timeout]).then(() => onPress());
  }

  const title = getRestaurantLabel(summary.restaurantName);
  const details = [
    formatScanDate(summary.createdAt, today),
    showsLanguage ? getLanguageName(summary.language) : null,
    formatDishCount(summary.dishCount),
  ].filter((detail) => detail !== null);
  const placeholder = bestPickName === null ? 'No top pick for you' : 'Checking your allergies…';
  const pickLabel = bestPickName ? `Best pick: ${bestPickName}` : placeholder;

  return (
    <Card
      aria-label={[title, ...details, pickLabel].join(', ')}
      onPressIn={() => void prefetchScan(summary.id)}
      onPress={openScan}
      style={styles.row}
      {...props}
    >
      {width / fontScale >= MIN_WIDTH_FOR_ICON && SOURCE_ICONS[summary.source]}
      <View style={styles.content}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {details.map((detail) => detail.replaceAll(' ', '\u00a0')).join('\u00a0· ')}
        </Text>
        <Text
          variant={bestPickName ? 'label' : 'bodySmall'}
          color={bestPickName ? 'success' : 'textSecondary'}
          numberOfLines={1}
        >
          {bestPickName ?? placeholder}
        </Text>
      </View>
      {CHEVRON_ICON}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    content: { flex: 1 },
  });
