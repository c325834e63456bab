import type { Dish } from '../model/dish';
import type { Favorite, Feedback, MyOrder } from '../model/saved';
import type { LikedDish } from '../scoring';

interface SavedRecords {
  favorites: readonly Favorite[];
  orders: readonly MyOrder[];
  feedback: readonly Feedback[];
}

export function createLikedDish({ name, translatedName, analysis }: Dish): LikedDish {
  return { name: translatedName ?? name, mainIngredientIds: analysis.mainIngredientIds };
}

export function collectLikedDishes({ favorites, orders, feedback }: SavedRecords): LikedDish[] {
  return [
    ...favorites.map(({ dish }) => createLikedDish(dish)),
    ...orders.map(({ dishName, snapshot }) =>
      snapshot ? createLikedDish(snapshot.dish) : { name: dishName, mainIngredientIds: [] }
    ),
    ...feedback
      .filter(({ value }) => value === 'up')
      .map(({ dishName, mainIngredientIds }) => ({ name: dishName, mainIngredientIds })),
  ];
}
