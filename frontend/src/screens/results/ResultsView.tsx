import type { Dish, Scan } from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View, type FlatList } from 'react-native';

import { Button, Notice, SearchField, SegmentedTabs } from '@/components/base';
import { Deferred, Screen, ScreenHeader } from '@/components/layout';
import { useStyles, type Theme } from '@/theme';

import { Combinations } from './Combinations';
import { DishList } from './DishList';
import { EmptyResults } from './EmptyResults';
import { FilterForm } from './FilterForm';
import { RestaurantTitle } from './RestaurantTitle';
import {
  countActiveFilters,
  createSectionRows,
  EMPTY_FILTER,
  groupDishesByTab,
  searchDishes,
  type DishFilter,
  type ResultRow,
  type ResultTab,
} from './resultRows';
import { ScanNotices } from './ScanNotices';
import { Sheet } from './Sheet';

const TAB_LABELS: [ResultTab, string][] = [
  ['topPicks', 'Top picks'],
  ['all', 'All dishes'],
  ['avoid', 'Avoid'],
];

export function ResultsView({ scan, canUpdateScores }: { scan: Scan; canUpdateScores: boolean }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const listRef = useRef<FlatList<ResultRow>>(null);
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
        : dishesByTab[showsNearest ? 'nearest' : tab],
    [dishesByTab, query, showsNearest, tab]
  );

  const openDish = useCallback(
    ({ id, scanId }: Dish) => navigation.navigate('DishDetail', { dishId: id, scanId }),
    [navigation]
  );
  const closeFilter = useCallback(() => setIsFilterOpen(false), []);
  const openFilter = () => {
    Keyboard.dismiss();
    setIsFilterOpen(true);
  };
  const scrollToTop = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });
  const changeTab = (nextTab: ResultTab) => {
    scrollToTop();
    setTab(nextTab);
  };
  const changeFilter = (nextFilter: DishFilter) => {
    scrollToTop();
    setFilter(nextFilter);
  };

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
            maxFontSizeMultiplier={1.2}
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
          onChange={changeTab}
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
            activeFilterCount > 0 ? 'No top meal matches your filter' : 'No full meal is a top pick'
          }
          message="These dishes come closest."
        />
      )}
    </>
  );

  return (
    <View style={styles.container}>
      <Screen header={header} scrollable={false}>
        <DishList
          ref={listRef}
          data={rows}
          showsTips={showsNearest}
          onDishPress={openDish}
          ListHeaderComponent={listHeader}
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
              <Deferred>
                <Combinations
                  dishes={dishesByTab.all}
                  profile={scan.scoredProfile}
                  onDishPress={openDish}
                />
              </Deferred>
            ) : null
          }
        />
      </Screen>
      {isFilterOpen && (
        <Sheet label="Filter" onClose={closeFilter}>
          <FilterForm filter={filter} matchCount={dishesByTab.all.length} onChange={changeFilter} />
        </Sheet>
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    tabs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  });
