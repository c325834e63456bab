import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, SearchField } from '@/components/base';
import { getRecycledRowKey } from '@/components/layout';
import { SyncedSectionList } from '@/components/sync/SyncedSectionList';
import { useScanGuard } from '@/hooks/useScanGuard';
import { useScanStore, type ScanSummary } from '@/store';
import { useStyles, type Theme } from '@/theme';

import { HistoryRow } from './HistoryRow';
import { groupScansByDate, searchScans } from './historySections';

function NoScansState() {
  const { isOffline, openScanScreen } = useScanGuard();
  return (
    <EmptyState
      icon="time-outline"
      title="No past scans"
      message="Every menu you scan is kept here, ready to reopen even offline."
    >
      <Button
        label="Scan your first menu"
        icon="camera"
        disabled={isOffline}
        onPress={() => openScanScreen('ScanMenu')}
      />
    </EmptyState>
  );
}

function NoMatchesState() {
  return (
    <EmptyState
      icon="search"
      title="No matching scans"
      message="Try another restaurant or dish name."
    />
  );
}

/** The search field and the scans that match it. */
export function HistoryList({
  summaries,
  isEditing,
}: {
  summaries: ScanSummary[];
  isEditing: boolean;
}) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const today = useScanStore((state) => state.today);
  const deleteScan = useScanStore((state) => state.deleteScan);
  const [query, setQuery] = useState('');
  const hasScans = summaries.length > 0;
  const openScan = (scanId: string) => navigation.navigate('Results', { scanId });

  return (
    <>
      {hasScans && (
        <View style={styles.search}>
          <SearchField label="Search restaurants or dishes" value={query} onChangeText={setQuery} />
        </View>
      )}
      <SyncedSectionList
        sections={groupScansByDate(searchScans(summaries, query), today)}
        keyExtractor={getRecycledRowKey}
        renderItem={({ item, index }) => (
          <HistoryRow
            summary={item}
            index={index}
            isEditing={isEditing}
            onOpen={openScan}
            onDelete={deleteScan}
          />
        )}
        emptyState={hasScans ? <NoMatchesState /> : <NoScansState />}
      />
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    search: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  });
