import { StyleSheet, View } from 'react-native';

import { Button, SegmentedTabs } from '@/components/base';
import { Screen, ScreenHeader } from '@/components/layout';
import type { TabScreenProps } from '@/navigation/types';
import { useStyles, type Theme } from '@/theme';

import { FavoriteList } from './FavoriteList';
import { OrderList } from './OrderList';

const TABS = [
  { value: 'favorites', label: 'Favorites' },
  { value: 'orders', label: 'My Orders' },
] as const;

export function SavedScreen({ navigation, route }: TabScreenProps<'Saved'>) {
  const styles = useStyles(createStyles);
  const selectedTab = route.params?.tab ?? 'favorites';
  const addButton = (
    <Button
      label="Add order"
      icon="add"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('OrderForm')}
    />
  );
  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Saved" trailing={selectedTab === 'orders' && addButton} />}
    >
      <View style={styles.tabs}>
        <SegmentedTabs
          tabs={TABS}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </View>
      {selectedTab === 'favorites' ? <FavoriteList /> : <OrderList />}
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    tabs: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  });
