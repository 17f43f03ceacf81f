import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PumpDetailScreen } from '../features/pumps/screens/PumpDetailScreen';
import { PumpsScreen } from '../features/pumps/screens/PumpsScreen';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

export function PumpsTab() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Pumps" component={PumpsScreen} />
      <Stack.Screen name="PumpDetail" component={PumpDetailScreen} />
    </Stack.Navigator>
  );
}
