import { QueryFallback } from '../components/common/QueryFallback';
import { FirstSyncScreen } from '../features/auth/screens/FirstSyncScreen';
import { FormattersProvider } from '../features/farm/components/FormattersProvider';
import { FarmSetupScreen } from '../features/farm/screens/FarmSetupScreen';
import { useApplyLanguagePreference } from '../features/settings/hooks/useLanguagePreference';
import { StopConflictGate } from '../features/sync/components/StopConflictGate';
import { useInitialSync } from '../features/sync/hooks/useInitialSync';
import { useFarmQuery } from '../hooks/useFarm';
import { FarmStack } from './FarmStack';
import { NavigationRoot } from './NavigationRoot';

/** Waits for the device's first pull, then opens Farm Setup or the farm. */
export function FarmGate() {
  const initialSync = useInitialSync();
  const farmQuery = useFarmQuery();
  useApplyLanguagePreference();

  if (initialSync.isLoading || farmQuery.data === undefined) {
    return <QueryFallback queries={[farmQuery]} />;
  }
  if (!initialSync.isComplete) {
    return <FirstSyncScreen {...initialSync} />;
  }
  if (farmQuery.data === null) {
    return <FarmSetupScreen />;
  }
  return (
    <FormattersProvider>
      <NavigationRoot>
        <StopConflictGate>
          <FarmStack />
        </StopConflictGate>
      </NavigationRoot>
    </FormattersProvider>
  );
}
