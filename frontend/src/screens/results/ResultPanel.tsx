import type { Dish, Scan } from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';

import { Notice, SearchField } from '@/components/base';
import { Deferred } from '@/components/layout';
import { useValueAfterFrame } from '@/hooks/useValueAfterFrame';

import { Combinations } from './Combinations';
import { DishList } from './DishList';
import { EmptyResults } from './EmptyResults';
import { NextSteps } from './NextSteps';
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
  const showAllDishes = () => onTabChange('all');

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
          message={rows.length === 1 ? 'This dish comes closest.' : 'These dishes come closest.'}
        />
      )}
    </>
  );
  const footer = showsNearest ? (
    <NextSteps title="Want something else?" scan={scan} onShowAll={showAllDishes} />
  ) : tab === 'topPicks' && rows.length > 0 ? (
    <Deferred>
      <Combinations dishes={dishesByTab.all} profile={scan.scoredProfile} onDishPress={openDish} />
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
          scan={scan}
          isFiltered={isFiltered}
          onResetFilter={() => onFilterChange(EMPTY_FILTER)}
          onShowAll={showAllDishes}
        />
      }
      ListFooterComponent={isFirstFrame ? null : footer}
    />
  );
});
