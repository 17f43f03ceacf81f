import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ReportsScreen } from '../features/reports/screens/ReportsScreen';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

export function ReportsTab() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Reports" component={ReportsScreen} />
    </Stack.Navigator>
  );
}
