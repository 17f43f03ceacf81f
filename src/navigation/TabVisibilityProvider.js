import { useNavigationState } from '@react-navigation/native';
import { TabHiddenContext } from '../hooks/useIsTabHidden';

export function TabVisibilityProvider({ route, children }) {
  const isHidden = useNavigationState(({ routes, index }) => routes[index].key !== route.key);
  return <TabHiddenContext value={isHidden}>{children}</TabHiddenContext>;
}
