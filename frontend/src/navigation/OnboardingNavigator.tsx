import { createStackNavigator } from '@react-navigation/stack';
import { FormikProvider } from 'formik';

import { ONBOARDING_SECTION_IDS } from '@/components/profile/profileSections';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { OnboardingStepScreen } from '@/screens/onboarding/OnboardingStepScreen';

import type { OnboardingStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<OnboardingStackParamList>();

/** One form spans the steps, so that going back and forth keeps every answer. */
export function OnboardingNavigator() {
  const form = useProfileForm(ONBOARDING_SECTION_IDS);
  return (
    <FormikProvider value={form}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen
          name="OnboardingStep"
          component={OnboardingStepScreen}
          initialParams={{ sectionId: ONBOARDING_SECTION_IDS[0] }}
          getId={({ params }) => params.sectionId}
        />
      </Stack.Navigator>
    </FormikProvider>
  );
}
