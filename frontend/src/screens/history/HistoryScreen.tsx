import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, SearchField } from '@/components/base';
import { Screen, ScreenHeader } from '@/components/layout';
import { SyncedSectionList } from '@/components/sync/SyncedSectionList';
import { getRecycledRowKey } from '@/hooks/useRecycledItem';
import { useScanGuard } from '@/hooks/useScanGuard';
import type { TabScreenProps } from '@/navigation/types';
import { useScanStore, useScanSummaries } from '@/store';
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

export function HistoryScreen({ navigation }: TabScreenProps<'History'>) {
  const styles = useStyles(createStyles);
  const today = useScanStore((state) => state.today);
  const summaries = useScanSummaries();
  const deleteScan = useScanStore((state) => state.deleteScan);
  const [query, setQuery] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const sections = groupScansByDate(searchScans(summaries, query), today);
  const openScan = (scanId: string) => navigation.navigate('Results', { scanId });

  const hasScans = summaries.length > 0;
  const editButton = (
    <Button
      label={isEditing ? 'Done' : 'Edit'}
      variant="text"
      size="small"
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  const noMatchesState = (
    <EmptyState
      icon="search"
      title="No matching scans"
      message="Try another restaurant or dish name."
    />
  );
  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="History" trailing={hasScans && editButton} />}
    >
      {hasScans && (
        <View style={styles.search}>
          <SearchField label="Search restaurants or dishes" value={query} onChangeText={setQuery} />
        </View>
      )}
      <SyncedSectionList
        sections={sections}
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
        emptyState={hasScans ? noMatchesState : <NoScansState />}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    search: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  });
