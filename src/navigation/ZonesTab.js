import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ZoneDetailScreen } from '../features/zones/screens/ZoneDetailScreen';
import { ZonesMapScreen } from '../features/zones/screens/ZonesMapScreen';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

export function ZonesTab() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ZonesMap" component={ZonesMapScreen} />
      <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
    </Stack.Navigator>
  );
}
