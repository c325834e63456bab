import type { Edit } from '@dishvane/core';

import { getErrorMessage } from '../api/errorMessages';
import { hasErrorCode } from '../api/errors';

export const STORAGE_FULL_MESSAGE =
  "Dishvane couldn't save to this phone. Free up some space to keep your changes offline.";
export const CORRUPT_RECORD_MESSAGE =
  'Some data on this phone was damaged. Dishvane will download it again.';
export const CORRUPT_EDIT_MESSAGE =
  "A change you made offline was damaged and couldn't be sent. Please check your profile.";

function describeEdit(edit: Edit): string {
  switch (edit.kind) {
    case 'update_profile':
      return 'update your profile';
    case 'rename_scan':
      return edit.restaurantName ? `rename a scan to “${edit.restaurantName}”` : 'rename a scan';
    case 'rescore_scan':
      return "update a scan's scores";
    case 'delete_scan':
      return 'delete a scan';
    case 'add_favorite':
      return `add “${edit.snapshot.dish.name}” to Favorites`;
    case 'remove_favorite':
      return 'remove a favorite';
    case 'add_order':
      return `add “${edit.fields.dishName}” to My Orders`;
    case 'update_order':
      return 'change an order';
    case 'remove_order':
      return 'remove an order';
    case 'set_feedback':
    case 'clear_feedback':
      return 'save your feedback';
  }
}

export function getRejectionMessage(edit: Edit, error: unknown): string {
  const cause = hasErrorCode(error, 'not_found')
    ? 'It was deleted on another device.'
    : getErrorMessage(error);
  return `Couldn't ${describeEdit(edit)}. ${cause}`;
}
