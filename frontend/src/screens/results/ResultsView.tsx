import type { Scan } from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, SegmentedTabs } from '@/components/base';
import { Screen, ScreenHeader } from '@/components/layout';
import { useStyles, type Theme } from '@/theme';

import { FilterForm } from './FilterForm';
import { RestaurantTitle } from './RestaurantTitle';
import { ResultPanel } from './ResultPanel';
import {
  countActiveFilters,
  EMPTY_FILTER,
  groupDishesByTab,
  type DishFilter,
  type ResultTab,
} from './resultRows';
import { Sheet } from './Sheet';
import { TabPanel } from './TabPanel';

const TAB_LABELS: [ResultTab, string][] = [
  ['topPicks', 'Top picks'],
  ['all', 'All dishes'],
  ['avoid', 'Avoid'],
];

export function ResultsView({ scan, canUpdateScores }: { scan: Scan; canUpdateScores: boolean }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const [selectedTab, setSelectedTab] = useState<ResultTab>('topPicks');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const activeFilterCount = countActiveFilters(filter);
  const dishesByTab = groupDishesByTab(scan, filter);

  const openFilter = () => {
    Keyboard.dismiss();
    setIsFilterOpen(true);
  };
  const closeFilter = () => setIsFilterOpen(false);
  const changeFilter = (changes: Partial<DishFilter>) =>
    setFilter((previousFilter) => ({ ...previousFilter, ...changes }));
  const selectTab = (tab: ResultTab) => {
    Keyboard.dismiss();
    setSelectedTab(tab);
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
          value={selectedTab}
          onChange={selectTab}
        />
      </View>
    </>
  );

  return (
    <View style={styles.container}>
      <Screen header={header} scrollable={false}>
        {TAB_LABELS.map(([tab]) => (
          <TabPanel key={tab} isSelected={tab === selectedTab}>
            <ResultPanel
              tab={tab}
              scan={scan}
              filter={filter}
              dishesByTab={dishesByTab}
              canUpdateScores={canUpdateScores}
              onFilterChange={changeFilter}
              onTabChange={selectTab}
            />
          </TabPanel>
        ))}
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
