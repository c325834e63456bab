import { createStackNavigator } from '@react-navigation/stack';

import { SignInCodeScreen } from '@/screens/signIn/SignInCodeScreen';
import { WelcomeScreen } from '@/screens/signIn/WelcomeScreen';

import type { SignInStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<SignInStackParamList>();

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
