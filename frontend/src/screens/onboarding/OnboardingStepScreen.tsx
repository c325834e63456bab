import type { StackScreenProps } from '@react-navigation/stack';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, SegmentedProgress, Text } from '@/components/base';
import { Screen, ScreenHeader } from '@/components/layout';
import { ProfileSectionForm } from '@/components/profile/ProfileSectionForm';
import { ONBOARDING_SECTION_IDS } from '@/components/profile/profileSections';
import { SectionSubmitButton } from '@/components/profile/SectionSubmitButton';
import { getSectionFieldNames, type ProfileFormValues } from '@/forms/profileForm';
import type { OnboardingStackParamList } from '@/navigation/types';
import { useAuthStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

const STEP_COUNT = ONBOARDING_SECTION_IDS.length;

export function OnboardingStepScreen({
  navigation,
  route,
}: StackScreenProps<OnboardingStackParamList, 'OnboardingStep'>) {
  const styles = useStyles(createStyles);
  const form = useFormikContext<ProfileFormValues>();
  const signOut = useAuthStore((state) => state.signOut);
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);
  const { sectionId } = route.params;
  const stepIndex = ONBOARDING_SECTION_IDS.indexOf(sectionId);
  const nextSectionId = ONBOARDING_SECTION_IDS[stepIndex + 1];

  function completeStep() {
    if (nextSectionId) navigation.push('OnboardingStep', { sectionId: nextSectionId });
    else void form.submitForm();
  }

  function skipStep() {
    for (const name of getSectionFieldNames(sectionId)) {
      void form.setFieldValue(name, form.getFieldMeta(name).initialValue, false);
      form.setFieldError(name, undefined);
    }
    completeStep();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          onBack={() => (stepIndex > 0 ? navigation.goBack() : setIsSignOutDialogOpen(true))}
        >
          <View style={styles.progress}>
            <SegmentedProgress value={stepIndex + 1} total={STEP_COUNT} style={styles.segments} />
            <Text variant="bodySmall" color="textSecondary">
              {stepIndex + 1} of {STEP_COUNT}
            </Text>
          </View>
        </ScreenHeader>
      }
      footer={
        <View style={styles.actions}>
          {sectionId !== 'allergies' && <Button label="Skip" variant="text" onPress={skipStep} />}
          <View style={styles.submit}>
            <SectionSubmitButton
              sectionId={sectionId}
              label={nextSectionId ? 'Next' : 'Finish'}
              onSubmit={completeStep}
            />
          </View>
        </View>
      }
    >
      <ProfileSectionForm sectionId={sectionId} />
      <ConfirmDialog
        visible={isSignOutDialogOpen}
        title="Sign out?"
        message="You can set up your profile the next time you sign in."
        confirmLabel="Sign out"
        onConfirm={() => void signOut()}
        onCancel={() => setIsSignOutDialogOpen(false)}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    segments: { flex: 1 },
    actions: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
    submit: { flex: 1, gap: spacing.sm },
  });
