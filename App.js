import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import { DialogProvider } from './src/components/common/DialogProvider';
import { ToastProvider } from './src/components/common/ToastProvider';
import { FONT_ASSETS } from './src/constants/fontAssets';
import { SessionProvider } from './src/features/auth/components/SessionProvider';
import { AdaptersContext } from './src/hooks/useAdapters';
import { createI18n } from './src/i18n/createI18n';
import { SessionGate } from './src/navigation/SessionGate';
import { createQueryClient } from './src/services/queryClient';
import { createStore } from './src/store/createStore';

/** `adapters` wrap every device API; src/adapters/index.js lists them. */
export function App({ adapters }) {
  const [store] = useState(createStore);
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(() => {
    const { languageCode, languageTag } = adapters.localization.getLocale();
    return createI18n(languageCode, languageTag);
  });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <AdaptersContext value={adapters}>
          <StoreProvider store={store}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={i18n}>
                <CrashBoundary crashReporter={adapters.crashReporter}>
                  <DialogProvider>
                    <ToastProvider>
                      <SessionProvider>
                        <SessionGate />
                      </SessionProvider>
                    </ToastProvider>
                  </DialogProvider>
                </CrashBoundary>
              </I18nextProvider>
            </QueryClientProvider>
          </StoreProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
