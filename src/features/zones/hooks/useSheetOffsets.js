import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';

const HEADER_HEIGHT = 72;

/** Returns the screen's height, and the zone sheet's distance from the top of the screen in each of its positions. */
export function useSheetOffsets() {
  const { insets, bottomInset } = useLayout();
  // The window's height can omit Android's system bars, which the app draws under.
  const { height: screenHeight } = useSafeAreaFrame();
  const offsetsByPosition = {
    raised: insets.top + SPACE.sm,
    half: Math.round(screenHeight / 2),
    lowered: screenHeight - bottomInset - HEADER_HEIGHT,
  };
  return { screenHeight, offsetsByPosition };
}
