import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from './useAdapters';

/** While `isEnabled` and the screen is focused, Android's back button calls `onBack` in place of navigating. */
export function useBackButton(isEnabled, onBack) {
  const { backButton } = useAdapters();
  const isIntercepting = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () => (isIntercepting ? backButton.intercept(() => handleBack()) : undefined),
    [backButton, isIntercepting],
  );
}
