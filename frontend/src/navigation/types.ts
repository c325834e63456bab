import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { ProfileSectionId } from '@/forms/profileForm';

export type SignInStackParamList = {
  Welcome: undefined;
  SignInCode: { email: string };
};

export type OnboardingStackParamList = {
  OnboardingStep: { sectionId: ProfileSectionId };
};

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Saved: { tab?: 'favorites' | 'orders' } | undefined;
  Profile: undefined;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ScanMenu: undefined;
  AnalyzeLink: { url?: string } | undefined;
  Analyzing: undefined;
  Results: { scanId: string };
  DishDetail: { dishId: string; scanId: string };
  EditProfile: { sectionId: ProfileSectionId };
  OrderForm: { orderId: string } | undefined;
  Paywall: undefined;
};

export type MainScreenProps<Name extends keyof MainStackParamList> = StackScreenProps<
  MainStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<MainStackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation declares it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends MainStackParamList {}
  }
}
