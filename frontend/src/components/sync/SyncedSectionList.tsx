import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, type SectionListProps } from 'react-native';

import { Text } from '@/components/base';
import { useSyncStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

import { DownloadState } from './DownloadState';

/** One screen of rows and their headings. */
const INITIAL_ROW_COUNT = 8;
/** In screen heights. The default of 21 would mount about 150 rows. */
const RENDER_WINDOW_SIZE = 3;

interface SyncedSectionListProps<Item> extends Pick<
  SectionListProps<Item, { title: string }>,
  'sections' | 'renderItem' | 'keyExtractor'
> {
  /** Shown when there are no rows and none is still to be downloaded. */
  emptyState: ReactElement;
}

/** A tab's list of synced records, with pull to refresh. Rows supply their own side padding. */
export function SyncedSectionList<Item extends { id: string }>({
  emptyState,
  ...props
}: SyncedSectionListProps<Item>) {
  const styles = useStyles(createStyles);
  const hasCompletedSync = useSyncStore((state) => state.hasCompletedSync);
  const synchronize = useSyncStore((state) => state.synchronize);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<SectionList<Item, { title: string }>>(null);
  useScrollToTop(listRef);

  function refreshRecords(): void {
    setIsRefreshing(true);
    void synchronize().then(() => setIsRefreshing(false));
  }

  return (
    <SectionList
      ref={listRef}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="heading" style={styles.sectionHeader}>
          {section.title}
        </Text>
      )}
      ListEmptyComponent={hasCompletedSync ? emptyState : <DownloadState />}
      ListHeaderComponent={
        !hasCompletedSync && props.sections.length > 0 ? <DownloadState isCompact /> : null
      }
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: spacing.page },
    sectionHeader: {
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
      paddingHorizontal: spacing.lg,
    },
  });
