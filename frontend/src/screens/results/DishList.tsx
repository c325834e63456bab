import type { Dish } from '@dishvane/core';
import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { Text } from '@/components/base';
import { DishCard } from '@/components/dish/DishCard';
import { getRecycledRowKey, RecycledRow } from '@/components/layout';
import { useStyles, type Theme } from '@/theme';

import type { DishFilter, ResultRow } from './resultRows';

/** The cards that fill a phone's screen. */
const ROWS_PER_SCREEN = 4;
/** The cards that show above the keyboard or the Filter sheet. */
const UNCOVERED_ROW_COUNT = 2;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

interface CardOptions {
  showsTips?: boolean;
  hidesSection?: boolean;
  onDishPress: (dish: Dish) => void;
}

const DishListRow = memo(function DishListRow({
  item: { dish, heading },
  index,
  onDishPress,
  ...cardProps
}: CardOptions & { item: ResultRow; index: number }) {
  const styles = useStyles(createStyles);
  return (
    <RecycledRow itemId={dish.id} isDeferred={index >= UNCOVERED_ROW_COUNT}>
      {heading !== undefined && (
        <Text role="heading" variant="heading" style={styles.sectionHeading}>
          {heading}
        </Text>
      )}
      <DishCard dish={dish} onPress={onDishPress} style={styles.card} {...cardProps} />
    </RecycledRow>
  );
});

interface DishListProps
  extends
    CardOptions,
    Pick<
      FlatListProps<ResultRow>,
      'data' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
    > {
  /** The list returns to its top when this changes. */
  filter: DishFilter;
}

export function DishList({
  showsTips,
  hidesSection,
  onDishPress,
  filter,
  ...listProps
}: DishListProps) {
  const styles = useStyles(createStyles);
  const listRef = useRef<FlatList<ResultRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <FlatList
      ref={listRef}
      renderItem={({ item, index }) => (
        <DishListRow
          item={item}
          index={index}
          showsTips={showsTips}
          hidesSection={hidesSection}
          onDishPress={onDishPress}
        />
      )}
      keyExtractor={getRecycledRowKey}
      initialNumToRender={ROWS_PER_SCREEN}
      maxToRenderPerBatch={ROWS_PER_SCREEN}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    header: { gap: spacing.sm, marginBottom: spacing.md },
    // Not `gap`: when its render window ends between two cells, FlatList mounts every row.
    card: { marginBottom: spacing.md },
    sectionHeading: { marginTop: spacing.sm, marginBottom: spacing.md },
  });
