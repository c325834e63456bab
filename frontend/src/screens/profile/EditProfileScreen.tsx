import { FormikProvider } from 'formik';
import { useEffect, useState } from 'react';

import { DiscardChangesDialog, Screen, ScreenHeader } from '@/components/layout';
import { ProfileSectionForm } from '@/components/profile/ProfileSectionForm';
import { SectionSubmitButton } from '@/components/profile/SectionSubmitButton';
import { useProfileForm } from '@/components/profile/useProfileForm';
import type { MainScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation, route }: MainScreenProps<'EditProfile'>) {
  const { sectionId } = route.params;
  const [isSaved, setIsSaved] = useState(false);
  const form = useProfileForm([sectionId], () => setIsSaved(true));

  // Leaves after the render that turns DiscardChangesDialog off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <FormikProvider value={form}>
      <Screen
        header={<ScreenHeader onBack={() => navigation.goBack()} />}
        footer={
          <SectionSubmitButton sectionId={sectionId} label="Save" onSubmit={form.handleSubmit} />
        }
      >
        <ProfileSectionForm sectionId={sectionId} />
      </Screen>
      <DiscardChangesDialog hasChanges={form.dirty && !isSaved} />
    </FormikProvider>
  );
}
