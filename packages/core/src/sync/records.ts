import type { Dish } from '../model/dish';
import type { Favorite, Feedback, FeedbackValue, MyOrder } from '../model/saved';
import type { EditOfKind } from './edit';
import { createLikedDish } from './likedDishes';

/** Who made an edit and when. Phone and server derive identical records from it. */
export interface EditContext {
  userId: string;
  editId: string;
  createdAt: string;
}

export function createFavorite(
  { dishId, snapshot }: EditOfKind<'add_favorite'>,
  { userId, editId, createdAt }: EditContext
): Favorite {
  return { ...snapshot, id: editId, userId, dishId, savedAt: createdAt };
}

export function createOrder(
  { orderId, fields, snapshot }: EditOfKind<'add_order'>,
  { userId, createdAt }: EditContext
): MyOrder {
  return { ...fields, id: orderId, userId, createdAt, snapshot };
}

export function createFeedback(
  { kind, ...vote }: EditOfKind<'set_feedback'>,
  { userId, editId, createdAt }: EditContext
): Feedback {
  return { ...vote, id: editId, userId, createdAt };
}

/** Returns the edit that sets the vote on `dish` to `value`, or clears it if `value` is null. */
export function createFeedbackEdit(
  dish: Dish,
  value: FeedbackValue | null
): EditOfKind<'set_feedback' | 'clear_feedback'> {
  if (value === null) return { kind: 'clear_feedback', dishId: dish.id };
  const { name: dishName, mainIngredientIds } = createLikedDish(dish);
  return { kind: 'set_feedback', dishId: dish.id, value, dishName, mainIngredientIds };
}
