import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, SearchField } from '@/components/base';
import { getRecycledRowKey } from '@/components/layout';
import { SyncedSectionList } from '@/components/sync/SyncedSectionList';
import { useScanGuard } from '@/hooks/useScanGuard';
import { useValueAfterFrame } from '@/hooks/useValueAfterFrame';
import { useScanStore, type ScanSummary } from '@/store';
import { useStyles, type Theme } from '@/theme';

import { HistoryRow, MatchingScansContext, UNCOVERED_ROW_COUNT } from './HistoryRow';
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

interface HistoryListProps {
  summaries: ScanSummary[];
  isEditing: boolean;
}

function ScanSections({ summaries, query, isEditing }: HistoryListProps & { query: string }) {
  const navigation = useNavigation();
  const today = useScanStore((state) => state.today);
  const deleteScan = useScanStore((state) => state.deleteScan);
  const matches = searchScans(summaries, query);
  const openScan = (scanId: string) => navigation.navigate('Results', { scanId });
  return (
    <SyncedSectionList
      sections={groupScansByDate(matches, today)}
      keyExtractor={getRecycledRowKey}
      renderItem={({ item }) => (
        <HistoryRow
          summary={item}
          index={matches.indexOf(item)}
          isEditing={isEditing}
          onOpen={openScan}
          onDelete={deleteScan}
        />
      )}
      emptyState={summaries.length > 0 ? <NoMatchesState /> : <NoScansState />}
    />
  );
}

/** The search field and the scans that match it. */
export function HistoryList({ summaries, isEditing }: HistoryListProps) {
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState('');
  const delayedQuery = useValueAfterFrame(query);
  const matches = searchScans(summaries, query);
  // A keystroke renders only the uncovered rows, unless the list must remove one of them.
  const listQuery = matches.length < UNCOVERED_ROW_COUNT ? query : delayedQuery;

  return (
    <>
      {summaries.length > 0 && (
        <View style={styles.search}>
          <SearchField label="Search restaurants or dishes" value={query} onChangeText={setQuery} />
        </View>
      )}
      <MatchingScansContext value={matches}>
        <ScanSections summaries={summaries} query={listQuery} isEditing={isEditing} />
      </MatchingScansContext>
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    search: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  });
