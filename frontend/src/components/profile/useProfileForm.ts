import { useFormik } from 'formik';
import { useState } from 'react';

import {
  createFormValues,
  parseSections,
  validateSections,
  type ProfileSectionId,
} from '@/forms/profileForm';
import { useStores } from '@/store';

/** Returns a form over the profile that validates and saves the fields of `sectionIds`. */
export function useProfileForm(sectionIds: readonly ProfileSectionId[], onSaved?: () => void) {
  const { account } = useStores();
  // The merge base stays fixed, so a change that syncs while the form is open survives the save.
  const [{ profile: baseProfile, user, updateProfile }] = useState(account.getState);
  return useFormik({
    initialValues: createFormValues(baseProfile, user?.isOnboarded ?? false),
    validate: (values) => validateSections(sectionIds, values),
    onSubmit: (values) => {
      updateProfile(parseSections(sectionIds, values), baseProfile);
      onSaved?.();
    },
  });
}
