import { profileSchema, profileUpdateSchema } from '@dishvane/core';

import { withUserLock } from '../account/account.service';
import type { RoutePlugin } from '../http/routePlugin';
import { updateProfile } from './profile.service';

/**
 * Strict, because ignoring a misspelt field such as "allergies" would drop an allergy in silence.
 * The read-only fields are accepted and ignored, so that a client can send back a whole profile.
 */
const requestBodySchema = profileUpdateSchema
  .extend(profileSchema.pick({ userId: true, updatedAt: true }).partial().shape)
  .strict();

export const profileRoutes: RoutePlugin = (app, { database, clock }, done) => {
  app.patch(
    '/profile',
    {
      schema: {
        summary: 'Change fields of the profile',
        body: requestBodySchema,
        response: { 200: profileSchema },
      },
    },
    (request) => {
      const { userId, updatedAt, ...update } = request.body;
      return withUserLock(database, request.userId, (transaction) =>
        updateProfile(transaction, request.userId, update, clock.now())
      );
    }
  );

  done();
};
