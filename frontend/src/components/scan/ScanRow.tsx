import { useEffect } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Card, Icon, IconTile, Text } from '@/components/base';
import { useScanStore, useStores, type ScanSummary } from '@/store';
import { useStyles, type Theme } from '@/theme';

import { formatDishCount, formatScanDate, getLanguageName, getRestaurantLabel } from './scanLabels';

interface ScanRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  summary: ScanSummary;
  onPress: () => void;
  showsLanguage?: boolean;
}

export function ScanRow({ summary, showsLanguage = false, ...props }: ScanRowProps) {
  const styles = useStyles(createStyles);
  const { clock } = useStores();
  const refreshBestPick = useScanStore((state) => state.refreshBestPick);
  const { bestPickName } = summary;

  // Only the rows on screen are scored again after an allergy changes, not the whole history.
  useEffect(() => {
    if (summary.bestPickName === undefined) void refreshBestPick(summary.id);
  }, [summary, refreshBestPick]);

  const title = getRestaurantLabel(summary.restaurantName);
  const details = [
    formatScanDate(summary.createdAt, clock.now()),
    showsLanguage && getLanguageName(summary.language),
    formatDishCount(summary.dishCount),
  ].filter(Boolean);
  const placeholder = bestPickName === null ? 'No top pick for you' : 'Checking your allergies…';
  const pickLabel = bestPickName ? `Best pick: ${bestPickName}` : placeholder;

  return (
    <Card aria-label={[title, ...details, pickLabel].join(', ')} style={styles.row} {...props}>
      <IconTile icon={summary.source === 'link' ? 'link' : 'restaurant'} />
      <View style={styles.content}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {details.join(' · ')}
        </Text>
        <Text
          variant={bestPickName ? 'label' : 'bodySmall'}
          color={bestPickName ? 'success' : 'textSecondary'}
          numberOfLines={1}
        >
          {bestPickName ?? placeholder}
        </Text>
      </View>
      <Icon name="chevron-forward" color="outline" />
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    content: { flex: 1 },
  });
