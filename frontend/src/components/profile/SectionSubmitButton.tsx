import { useFormikContext } from 'formik';
import { useState } from 'react';

import { Button, Text } from '@/components/base';
import {
  isSectionAnswered,
  validateSections,
  type ProfileFormValues,
  type ProfileSectionId,
} from '@/forms/profileForm';

interface SectionSubmitButtonProps {
  sectionId: ProfileSectionId;
  label: string;
  /** Called only when the section is valid. */
  onSubmit: () => void;
}

/** Validates a section. It says why it is blocked, as the invalid field may be scrolled away. */
export function SectionSubmitButton({ sectionId, label, onSubmit }: SectionSubmitButtonProps) {
  const { values, setFieldTouched } = useFormikContext<ProfileFormValues>();
  const [rejectedValues, setRejectedValues] = useState<ProfileFormValues | null>(null);
  const isAnswered = isSectionAnswered(sectionId, values);

  function submitSection() {
    const invalidNames = Object.keys(validateSections([sectionId], values));
    for (const name of invalidNames) void setFieldTouched(name);
    if (invalidNames.length > 0) setRejectedValues(values);
    else onSubmit();
  }

  return (
    <>
      {!isAnswered && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          Choose your allergies, or None.
        </Text>
      )}
      {rejectedValues === values && (
        <Text variant="bodySmall" color="danger" align="center">
          Check the marked field above.
        </Text>
      )}
      <Button label={label} disabled={!isAnswered} onPress={submitSection} />
    </>
  );
}
