import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Text } from '@/components/base';
import { ScanRow } from '@/components/scan/ScanRow';
import { DownloadState } from '@/components/sync/DownloadState';
import { useScanSummaries, useSyncStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

const RECENT_SCAN_COUNT = 3;

export function RecentScans() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const summaries = useScanSummaries();
  const hasCompletedSync = useSyncStore((state) => state.hasCompletedSync);
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Recent scans
        </Text>
        <Button
          label="Favorites"
          icon="heart"
          variant="text"
          size="small"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Saved', params: { tab: 'favorites' } })
          }
          style={styles.link}
        />
      </View>
      {/* The oldest scans download first, so the recent ones are unknown until the last page. */}
      {!hasCompletedSync ? (
        <DownloadState />
      ) : summaries.length > 0 ? (
        <View style={styles.list}>
          {summaries.slice(0, RECENT_SCAN_COUNT).map((summary) => (
            <ScanRow
              key={summary.id}
              summary={summary}
              onPress={() => navigation.navigate('Results', { scanId: summary.id })}
            />
          ))}
        </View>
      ) : (
        <EmptyState
          icon="restaurant"
          title="No scans yet — try your first menu."
          message="You can reopen it here, even offline."
        />
      )}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    link: { paddingHorizontal: 0 },
    list: { gap: spacing.md },
  });
