import { z } from 'zod';

import { scanUpdateSchema } from '../api/scans';
import { MAX_TERM_LENGTH, profileFieldsSchema, SOFT_DISLIKE_PREFIX } from '../model/profile';
import { dishSnapshotSchema, feedbackValueSchema, orderFieldsSchema } from '../model/saved';
import { createUserTextSchema, removeControlCharacters } from '../text/userText';
import { MAX_SOFT_DISLIKES_PER_VOTE } from './softDislikes';

const idSchema = z.uuid().toLowerCase();
const ingredientIdSchema = createUserTextSchema(MAX_TERM_LENGTH - SOFT_DISLIKE_PREFIX.length);

/**
 * One change to an account's data. Edits carry the dish data that they store, so they succeed
 * even after the dish's scan is deleted.
 */
export const editSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('update_profile'),
    changes: profileFieldsSchema.partial(),
    /** The values that `changes` replaced on the phone. */
    baseProfile: profileFieldsSchema.partial(),
    /** `updatedAt` of the last profile that the phone had received. */
    observedUpdatedAt: z.iso.datetime(),
    /** Ids of the phone's own profile edits that the received profile did not include yet. */
    observedEditIds: z.array(idSchema),
  }),
  scanUpdateSchema.extend({ kind: z.literal('rename_scan'), scanId: idSchema }),
  z.object({
    kind: z.literal('rescore_scan'),
    scanId: idSchema,
    scoredProfile: profileFieldsSchema,
  }),
  z.object({ kind: z.literal('delete_scan'), scanId: idSchema }),
  z.object({ kind: z.literal('add_favorite'), dishId: idSchema, snapshot: dishSnapshotSchema }),
  z.object({ kind: z.literal('remove_favorite'), dishId: idSchema }),
  z.object({
    kind: z.literal('add_order'),
    orderId: idSchema,
    fields: orderFieldsSchema,
    snapshot: dishSnapshotSchema.nullable(),
  }),
  z.object({
    kind: z.literal('update_order'),
    orderId: idSchema,
    changes: orderFieldsSchema.partial(),
  }),
  z.object({ kind: z.literal('remove_order'), orderId: idSchema }),
  z.object({
    kind: z.literal('set_feedback'),
    dishId: idSchema,
    value: feedbackValueSchema,
    dishName: z.string().overwrite(removeControlCharacters),
    mainIngredientIds: z.array(ingredientIdSchema).max(MAX_SOFT_DISLIKES_PER_VOTE),
  }),
  z.object({ kind: z.literal('clear_feedback'), dishId: idSchema }),
]);
export type Edit = z.infer<typeof editSchema>;
export type EditOfKind<Kind extends Edit['kind']> = Extract<Edit, { kind: Kind }>;

/** The server applies each `id` at most once. */
export const queuedEditSchema = z.object({
  id: idSchema,
  createdAt: z.iso.datetime(),
  edit: editSchema,
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;
