import { createStackNavigator } from '@react-navigation/stack';

import { AnalyzeLinkScreen } from '@/screens/analyzeLink/AnalyzeLinkScreen';
import { AnalyzingScreen } from '@/screens/analyzing/AnalyzingScreen';
import { DishDetailScreen } from '@/screens/dishDetail/DishDetailScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { ResultsScreen } from '@/screens/results/ResultsScreen';
import { OrderFormScreen } from '@/screens/saved/OrderFormScreen';
import { ScanMenuScreen } from '@/screens/scanMenu/ScanMenuScreen';

import { TabNavigator } from './TabNavigator';
import type { MainStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MainStackParamList>();

export function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ScanMenu"
        component={ScanMenuScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="Analyzing"
        component={AnalyzingScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="DishDetail" component={DishDetailScreen} />
      <Stack.Screen name="AnalyzeLink" component={AnalyzeLinkScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="OrderForm" component={OrderFormScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>
  );
}
