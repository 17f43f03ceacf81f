import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

export function SettingsTab() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
