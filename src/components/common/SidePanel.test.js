import { renderHook } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { SidePanel } from './SidePanel';

const LANDSCAPE_IPHONE_INSETS = { top: 0, right: 59, bottom: 21, left: 59 };

test('removes the right inset for its children', async () => {
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={LANDSCAPE_IPHONE_INSETS}>
      <SidePanel>{children}</SidePanel>
    </SafeAreaInsetsContext>
  );
  const { result } = await renderHook(useLayout, { wrapper });
  expect(result.current.insets).toEqual({ ...LANDSCAPE_IPHONE_INSETS, right: 0 });
});
