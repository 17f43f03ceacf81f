import { LoadingState } from '../components/common/LoadingState';
import { useSession } from '../features/auth/hooks/useSession';
import { FarmGate } from './FarmGate';
import { NavigationRoot } from './NavigationRoot';
import { SignedOutStack } from './SignedOutStack';

export function SessionGate() {
  const { status } = useSession();
  if (status === 'restoring') {
    return <LoadingState />;
  }
  if (status === 'signedIn') {
    return <FarmGate />;
  }
  return (
    <NavigationRoot>
      <SignedOutStack />
    </NavigationRoot>
  );
}
