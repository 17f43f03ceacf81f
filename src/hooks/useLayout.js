import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../constants/metrics';

/**
 * `bottomInset` is the height that content must leave free: the home bar, and the floating tab bar inside a tab.
 * `panelBottomInset` is the same for the side panel, which the tab bar does not reach on a wide screen.
 */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const safeBottom = Math.max(insets.bottom, SPACE.lg);
  const bottomInset = isInsideTab ? safeBottom + SIZE.tabBar + SPACE.md : safeBottom;
  const isTabBarOverPanel = (width - SIZE.maxTabBarWidth) / 2 < SIZE.sidePanel;

  return {
    width,
    height,
    fontScale,
    insets,
    isTablet: width >= SIZE.tabletBreakpoint,
    isShort: height < SIZE.shortBreakpoint,
    safeBottom,
    bottomInset,
    panelBottomInset: isTabBarOverPanel ? bottomInset : safeBottom,
  };
}
