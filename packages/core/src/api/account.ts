import { z } from 'zod';

import { profileFieldsSchema, profileSchema } from '../model/profile';
import { usageSchema, userSchema } from '../model/user';

export const accountSchema = z.object({
  user: userSchema,
  profile: profileSchema,
  usage: usageSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const profileUpdateSchema = profileFieldsSchema.partial().extend({
  /** The profile that the edit started from. With it, lists are merged three ways. */
  baseProfile: profileFieldsSchema.partial().optional(),
});
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
