import { z } from 'zod';

import { createUserTextSchema } from '../text/userText';
import { dishSchema } from './dish';
import { restaurantNameSchema, scanSchema } from './scan';

export const MAX_NOTE_LENGTH = 200;

/** A copy of a dish with the scan fields that Dish detail needs, so that it outlives its scan. */
export const dishSnapshotSchema = scanSchema
  .pick({ restaurantName: true, language: true, notices: true, scoredProfile: true })
  .extend({ dish: dishSchema });
export type DishSnapshot = z.infer<typeof dishSnapshotSchema>;

export const favoriteSchema = dishSnapshotSchema.extend({
  id: z.string(),
  userId: z.string(),
  dishId: z.string(),
  savedAt: z.iso.datetime(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

/** The fields of an order that the diner edits. */
export const orderFieldsSchema = z.object({
  dishName: createUserTextSchema(200).min(1, 'Enter the name of the dish.'),
  restaurantName: restaurantNameSchema,
  note: createUserTextSchema(MAX_NOTE_LENGTH),
});
export type OrderFields = z.infer<typeof orderFieldsSchema>;

export const myOrderSchema = orderFieldsSchema.extend({
  id: z.string(),
  userId: z.string(),
  createdAt: z.iso.datetime(),
  /** Null for an order that was added by hand. */
  snapshot: dishSnapshotSchema.nullable(),
});
export type MyOrder = z.infer<typeof myOrderSchema>;

export const feedbackValueSchema = z.enum(['up', 'down']);
export type FeedbackValue = z.infer<typeof feedbackValueSchema>;

export const feedbackSchema = z.object({
  id: z.string(),
  userId: z.string(),
  dishId: z.string(),
  value: feedbackValueSchema,
  /** The name and the ingredients are copied from the dish, so that the vote outlives its scan. */
  dishName: z.string(),
  mainIngredientIds: z.array(z.string()),
  createdAt: z.iso.datetime(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
