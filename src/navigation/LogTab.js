import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { LogScreen } from '../features/log/screens/LogScreen';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

export function LogTab() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Log" component={LogScreen} />
    </Stack.Navigator>
  );
}
