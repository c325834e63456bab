import type { Dish } from '@dishvane/core';
import { memo, useCallback, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps, type ListRenderItem } from 'react-native';

import { Text } from '@/components/base';
import { DishCard } from '@/components/dish/DishCard';
import { getRecycledRowKey, useRecycledItem } from '@/hooks/useRecycledItem';
import { useStyles, type Theme } from '@/theme';

import type { ResultRow } from './resultRows';

/** The cards that fill a phone's screen. */
const ROWS_PER_SCREEN = 4;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

interface CardOptions {
  showsTips: boolean;
  onDishPress: (dish: Dish) => void;
}

const DishListRow = memo(function DishListRow({
  item,
  index,
  showsTips,
  onDishPress,
}: CardOptions & { item: ResultRow; index: number }) {
  const styles = useStyles(createStyles);
  // A heading can precede the cards of the first screen.
  const row = useRecycledItem(item, index <= ROWS_PER_SCREEN);
  return typeof row === 'string' ? (
    <Text role="heading" variant="heading" style={styles.sectionHeading}>
      {row}
    </Text>
  ) : (
    <DishCard dish={row} showsTips={showsTips} onPress={onDishPress} style={styles.card} />
  );
});

interface DishListProps
  extends
    CardOptions,
    Pick<
      FlatListProps<ResultRow>,
      'data' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
    > {
  ref: Ref<FlatList<ResultRow>>;
}

export function DishList({ showsTips, onDishPress, ...listProps }: DishListProps) {
  const styles = useStyles(createStyles);
  const renderRow = useCallback<ListRenderItem<ResultRow>>(
    ({ item, index }) => (
      <DishListRow item={item} index={index} showsTips={showsTips} onDishPress={onDishPress} />
    ),
    [showsTips, onDishPress]
  );

  return (
    <FlatList
      renderItem={renderRow}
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
