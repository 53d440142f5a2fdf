import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ActivationScreen } from '../screens/signIn/ActivationScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import type { SignedOutParamList } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator(signInParams: SignedOutParamList['SignIn']): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Shiftlark' }}>
        <Stack.Screen name="SignIn" component={SignInScreen} initialParams={signInParams} />
        <Stack.Screen name="Activation" component={ActivationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
