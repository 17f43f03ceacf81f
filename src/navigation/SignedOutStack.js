import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PasswordResetScreen } from '../features/auth/screens/PasswordResetScreen';
import { ResetCodeScreen } from '../features/auth/screens/ResetCodeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { SignUpScreen } from '../features/auth/screens/SignUpScreen';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="ResetCode" component={ResetCodeScreen} />
    </Stack.Navigator>
  );
}
