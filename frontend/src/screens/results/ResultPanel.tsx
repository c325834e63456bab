import type { Dish, Scan } from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';

import { Notice, SearchField } from '@/components/base';
import { Deferred } from '@/components/layout';
import { useValueAfterFrame } from '@/hooks/useValueAfterFrame';

import { Combinations } from './Combinations';
import { DishList } from './DishList';
import { EmptyResults } from './EmptyResults';
import {
  countActiveFilters,
  createSectionRows,
  EMPTY_FILTER,
  searchDishes,
  type DishesByTab,
  type DishFilter,
  type ResultTab,
} from './resultRows';
import { ScanNotices } from './ScanNotices';

/** The screen's transition starts with these cards, and the others follow during it. */
const FIRST_FRAME_ROW_COUNT = 2;

interface ResultPanelProps {
  tab: ResultTab;
  scan: Scan;
  filter: DishFilter;
  dishesByTab: DishesByTab;
  canUpdateScores: boolean;
  onFilterChange: (filter: DishFilter) => void;
  onTabChange: (tab: ResultTab) => void;
}

/** The list of one tab. */
export const ResultPanel = memo(function ResultPanel({
  tab,
  scan,
  filter,
  dishesByTab,
  canUpdateScores,
  onFilterChange,
  onTabChange,
}: ResultPanelProps) {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const isFirstFrame = useValueAfterFrame(false, true);
  const isFiltered = countActiveFilters(filter) > 0;
  const showsNearest = tab === 'topPicks' && dishesByTab.nearest.length > 0;
  const rows =
    tab === 'all'
      ? createSectionRows(searchDishes(dishesByTab.all, query))
      : dishesByTab[showsNearest ? 'nearest' : tab].map((dish) => ({ dish }));
  const openDish = ({ id, scanId }: Dish) =>
    navigation.navigate('DishDetail', { dishId: id, scanId });

  const header = (
    <>
      <ScanNotices scan={scan} canUpdateScores={canUpdateScores} />
      {tab === 'all' && (
        <SearchField label="Search this menu" value={query} onChangeText={setQuery} />
      )}
      {showsNearest && (
        <Notice
          tone="primary"
          title={isFiltered ? 'No top meal matches your filter' : 'No full meal is a top pick'}
          message="These dishes come closest."
        />
      )}
    </>
  );
  const footer =
    tab === 'topPicks' && dishesByTab.topPicks.length > 0 && !isFirstFrame ? (
      <Deferred>
        <Combinations
          dishes={dishesByTab.all}
          profile={scan.scoredProfile}
          onDishPress={openDish}
        />
      </Deferred>
    ) : null;

  return (
    <DishList
      data={isFirstFrame ? rows.slice(0, FIRST_FRAME_ROW_COUNT) : rows}
      filter={filter}
      showsTips={showsNearest}
      hidesSection={tab === 'all'}
      onDishPress={openDish}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyResults
          tab={tab}
          isFiltered={isFiltered}
          onResetFilter={() => onFilterChange(EMPTY_FILTER)}
          onShowAll={() => onTabChange('all')}
        />
      }
      ListFooterComponent={footer}
    />
  );
});
