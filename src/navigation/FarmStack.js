import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountDeletionScreen } from '../features/auth/screens/AccountDeletionScreen';
import { PasswordChangeScreen } from '../features/auth/screens/PasswordChangeScreen';
import { PasswordResetScreen } from '../features/auth/screens/PasswordResetScreen';
import { ReauthenticateScreen } from '../features/auth/screens/ReauthenticateScreen';
import { ResetCodeScreen } from '../features/auth/screens/ResetCodeScreen';
import { BoundaryImportScreen } from '../features/boundaryFiles/screens/BoundaryImportScreen';
import { EventEditorScreen } from '../features/events/screens/EventEditorScreen';
import { StartRunScreen } from '../features/events/screens/StartRunScreen';
import { FarmEditorScreen } from '../features/farm/screens/FarmEditorScreen';
import { DeletedEventsScreen } from '../features/log/screens/DeletedEventsScreen';
import { EventDetailScreen } from '../features/log/screens/EventDetailScreen';
import { AssignPumpsScreen } from '../features/pumps/screens/AssignPumpsScreen';
import { PumpEditorScreen } from '../features/pumps/screens/PumpEditorScreen';
import { WaterStatementScreen } from '../features/reports/screens/WaterStatementScreen';
import { SyncStatusScreen } from '../features/sync/screens/SyncStatusScreen';
import { WaterSourceEditorScreen } from '../features/waterSources/screens/WaterSourceEditorScreen';
import { WaterSourcesScreen } from '../features/waterSources/screens/WaterSourcesScreen';
import { ZoneEditorScreen } from '../features/zoneEditor/screens/ZoneEditorScreen';
import { ArchivedZonesScreen } from '../features/zones/screens/ArchivedZonesScreen';
import { ZoneDetailScreen } from '../features/zones/screens/ZoneDetailScreen';
import { EditorLayout } from './EditorLayout';
import { FarmTabs } from './FarmTabs';
import { EDITOR_OPTIONS, STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

/** The tabs, and the screens that open above them. */
export function FarmStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={FarmTabs} />
      <Stack.Screen name="ArchivedZones" component={ArchivedZonesScreen} />
      <Stack.Screen name="ArchivedZoneDetail" component={ZoneDetailScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="DeletedEvents" component={DeletedEventsScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="WaterSources" component={WaterSourcesScreen} />
      <Stack.Screen name="WaterStatement" component={WaterStatementScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="ResetCode" component={ResetCodeScreen} />
      <Stack.Group screenOptions={EDITOR_OPTIONS} screenLayout={(layoutProps) => <EditorLayout {...layoutProps} />}>
        <Stack.Screen name="BoundaryImport" component={BoundaryImportScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="StartRun" component={StartRunScreen} />
        <Stack.Screen name="PumpEditor" component={PumpEditorScreen} />
        <Stack.Screen name="AssignPumps" component={AssignPumpsScreen} />
        <Stack.Screen name="FarmEditor" component={FarmEditorScreen} />
        <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="WaterSourceEditor" component={WaterSourceEditorScreen} />
        <Stack.Screen name="Reauthenticate" component={ReauthenticateScreen} />
        <Stack.Screen name="ChangePassword" component={PasswordChangeScreen} />
        <Stack.Screen name="DeleteAccount" component={AccountDeletionScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
