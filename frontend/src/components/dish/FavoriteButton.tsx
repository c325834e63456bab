import type { DishSnapshot } from '@dishvane/core';

import { IconButton } from '@/components/base';
import { useSavedStore } from '@/store';

export function FavoriteButton({ snapshot }: { snapshot: DishSnapshot }) {
  const dishId = snapshot.dish.id;
  const isFavorite = useSavedStore((state) => dishId in state.favorites);
  const addFavorite = useSavedStore((state) => state.addFavorite);
  const removeFavorite = useSavedStore((state) => state.removeFavorite);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label="Favorite"
      role="checkbox"
      aria-checked={isFavorite}
      color={isFavorite ? 'primary' : 'text'}
      onPress={() => (isFavorite ? removeFavorite(dishId) : addFavorite(snapshot))}
    />
  );
}
