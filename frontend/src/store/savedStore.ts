import {
  collectLikedDishes,
  createFeedbackEdit,
  type Dish,
  type DishSnapshot,
  type FeedbackValue,
  type LikedDish,
  type OrderFields,
} from '@dishvane/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_COLLECTIONS, type Collections } from '../services/offline/accountData';
import type { StoreContext } from './storeContext';
import type { SyncStore } from './syncStore';

export interface SavedState extends Omit<Collections, 'scans'> {
  likedDishes: LikedDish[];
  addFavorite: (snapshot: DishSnapshot) => void;
  removeFavorite: (dishId: string) => void;
  /** `snapshot` is null for an order that is added by hand. */
  addOrder: (fields: OrderFields, snapshot: DishSnapshot | null) => void;
  updateOrder: (orderId: string, changes: Partial<OrderFields>) => void;
  removeOrder: (orderId: string) => void;
  /** A null `value` clears the vote. */
  setFeedback: (dish: Dish, value: FeedbackValue | null) => void;
}

export type SavedStore = StoreApi<SavedState>;

export function createSavedStore({ generateId }: StoreContext, sync: SyncStore): SavedStore {
  const { enqueueEdit } = sync.getState();
  const store = createStore<SavedState>()(() => ({
    favorites: {},
    orders: {},
    feedback: {},
    likedDishes: [],
    addFavorite: (snapshot) =>
      enqueueEdit({ kind: 'add_favorite', dishId: snapshot.dish.id, snapshot }),
    removeFavorite: (dishId) =>
      enqueueEdit({ kind: 'remove_favorite', dishId }, 'Removed from Favorites.'),
    addOrder: (fields, snapshot) =>
      enqueueEdit({ kind: 'add_order', orderId: generateId(), fields, snapshot }),
    updateOrder: (orderId, changes) => enqueueEdit({ kind: 'update_order', orderId, changes }),
    removeOrder: (orderId) =>
      enqueueEdit({ kind: 'remove_order', orderId }, 'Removed from My Orders.'),
    setFeedback: (dish, value) => enqueueEdit(createFeedbackEdit(dish, value)),
  }));

  sync.subscribe(({ replicaState }) => {
    const { favorites, orders, feedback } = replicaState?.data ?? EMPTY_COLLECTIONS;
    const state = store.getState();
    if (favorites === state.favorites && orders === state.orders && feedback === state.feedback)
      return;
    const likedDishes = collectLikedDishes({
      favorites: Object.values(favorites),
      orders: Object.values(orders),
      feedback: Object.values(feedback),
    });
    store.setState({ favorites, orders, feedback, likedDishes });
  });
  return store;
}
