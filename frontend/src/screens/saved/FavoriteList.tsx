import { format } from 'date-fns/format';
import { useMemo } from 'react';

import { EmptyState, IconButton } from '@/components/base';
import { formatMenuName } from '@/components/dish/formatMenuName';
import { SyncedSectionList } from '@/components/sync/SyncedSectionList';
import { useSavedStore } from '@/store';

import { groupByRestaurant } from './groupByRestaurant';
import { SavedCard } from './SavedCard';

export function FavoriteList() {
  const favorites = useSavedStore((state) => state.favorites);
  const removeFavorite = useSavedStore((state) => state.removeFavorite);
  const sections = useMemo(
    () => groupByRestaurant(Object.values(favorites), ({ savedAt }) => savedAt),
    [favorites]
  );
  return (
    <SyncedSectionList
      sections={sections}
      renderItem={({ item }) => (
        <SavedCard
          title={formatMenuName(item.dish.name)}
          snapshot={item}
          footerText={`Saved ${format(item.savedAt, 'd MMM yyyy')}`}
        >
          <IconButton
            icon="heart"
            color="primary"
            label={`Remove ${item.dish.name} from Favorites`}
            onPress={() => removeFavorite(item.dishId)}
          />
        </SavedCard>
      )}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title="No favorites yet"
          message="Open a dish and tap the heart to keep it here."
        />
      }
    />
  );
}
