import { createStackNavigator } from '@react-navigation/stack';

import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { OrderFormScreen } from '@/screens/saved/OrderFormScreen';

import { TabNavigator } from './TabNavigator';
import type { MainStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MainStackParamList>();

export function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="OrderForm" component={OrderFormScreen} />
    </Stack.Navigator>
  );
}
