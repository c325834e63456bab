import { FormikProvider } from 'formik';

import { DiscardChangesDialog, Screen, ScreenHeader } from '@/components/layout';
import { ProfileSectionForm } from '@/components/profile/ProfileSectionForm';
import { SectionSubmitButton } from '@/components/profile/SectionSubmitButton';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import type { MainScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation, route }: MainScreenProps<'EditProfile'>) {
  const { sectionId } = route.params;
  const { isSaved, markSaved } = useCloseAfterSave();
  const form = useProfileForm([sectionId], markSaved);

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
