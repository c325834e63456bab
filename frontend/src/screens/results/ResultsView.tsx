import type { Dish, Scan } from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type ListRenderItem } from 'react-native';

import { Button, Notice, SearchField, SegmentedTabs, Text } from '@/components/base';
import { DishCard } from '@/components/dish/DishCard';
import { Screen, ScreenHeader } from '@/components/layout';
import { useStyles, type Theme } from '@/theme';

import { Combinations } from './Combinations';
import { EmptyResults } from './EmptyResults';
import { FilterSheet } from './FilterSheet';
import { RestaurantTitle } from './RestaurantTitle';
import {
  countActiveFilters,
  createDishRow,
  createSectionRows,
  EMPTY_FILTER,
  groupDishesByTab,
  searchDishes,
  type ResultRow,
  type ResultTab,
} from './resultRows';
import { ScanNotices } from './ScanNotices';

const TAB_LABELS: [ResultTab, string][] = [
  ['topPicks', 'Top picks'],
  ['all', 'All dishes'],
  ['avoid', 'Avoid'],
];
/** The cards that fill a phone's screen. Rendering no more at once keeps a tab change quick. */
const ROWS_PER_SCREEN = 4;

export function ResultsView({ scan, canUpdateScores }: { scan: Scan; canUpdateScores: boolean }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const [tab, setTab] = useState<ResultTab>('topPicks');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [query, setQuery] = useState('');
  const activeFilterCount = countActiveFilters(filter);

  const dishesByTab = useMemo(() => groupDishesByTab(scan, filter), [scan, filter]);
  const showsNearest = tab === 'topPicks' && dishesByTab.nearest.length > 0;
  const rows = useMemo(
    () =>
      tab === 'all'
        ? createSectionRows(searchDishes(dishesByTab.all, query))
        : dishesByTab[showsNearest ? 'nearest' : tab].map(createDishRow),
    [dishesByTab, query, showsNearest, tab]
  );

  const openDish = useCallback(
    ({ id, scanId }: Dish) => navigation.navigate('DishDetail', { dishId: id, scanId }),
    [navigation]
  );
  const openFilter = () => {
    Keyboard.dismiss();
    setIsFilterOpen(true);
  };
  const renderRow = useCallback<ListRenderItem<ResultRow>>(
    ({ item }) =>
      'dish' in item ? (
        <DishCard dish={item.dish} showsTips={showsNearest} onPress={openDish} />
      ) : (
        <Text role="heading" variant="heading" style={styles.sectionHeading}>
          {item.heading}
        </Text>
      ),
    [openDish, showsNearest, styles]
  );

  const header = (
    <>
      <ScreenHeader
        onBack={() => navigation.goBack()}
        trailing={
          <Button
            label={activeFilterCount > 0 ? `Filter ${activeFilterCount}` : 'Filter'}
            icon="options-outline"
            variant={activeFilterCount > 0 ? 'primary' : 'secondary'}
            size="small"
            onPress={openFilter}
          />
        }
      >
        <RestaurantTitle scan={scan} />
      </ScreenHeader>
      <View style={styles.tabs}>
        <SegmentedTabs
          tabs={TAB_LABELS.map(([value, label]) => ({
            value,
            label: `${label} ${dishesByTab[value].length}`,
          }))}
          value={tab}
          onChange={setTab}
        />
      </View>
    </>
  );

  const listHeader = (
    <>
      <ScanNotices scan={scan} canUpdateScores={canUpdateScores} />
      {tab === 'all' && (
        <SearchField label="Search this menu" value={query} onChangeText={setQuery} />
      )}
      {showsNearest && (
        <Notice
          tone="primary"
          title={
            activeFilterCount > 0 ? 'No top pick matches your filter' : 'No top pick on this menu'
          }
          message="These dishes come closest."
        />
      )}
    </>
  );

  return (
    <View style={styles.container}>
      <Screen header={header} scrollable={false}>
        <FlatList
          key={tab}
          data={rows}
          renderItem={renderRow}
          initialNumToRender={ROWS_PER_SCREEN}
          maxToRenderPerBatch={ROWS_PER_SCREEN}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListHeaderComponent={listHeader}
          ListHeaderComponentStyle={styles.listHeader}
          ListEmptyComponent={
            <EmptyResults
              tab={tab}
              isFiltered={activeFilterCount > 0}
              onResetFilter={() => setFilter(EMPTY_FILTER)}
              onShowAll={() => setTab('all')}
            />
          }
          ListFooterComponent={
            tab === 'topPicks' && dishesByTab.topPicks.length > 0 ? (
              <Combinations
                dishes={dishesByTab.all}
                profile={scan.scoredProfile}
                onDishPress={openDish}
              />
            ) : null
          }
        />
      </Screen>
      {isFilterOpen && (
        <FilterSheet
          filter={filter}
          matchCount={dishesByTab.all.length}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    tabs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
    listHeader: { gap: spacing.sm },
    sectionHeading: { marginTop: spacing.sm },
  });
