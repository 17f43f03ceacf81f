import { API_URL } from './addresses.js';

/** The Expo CLI's environment for the browser preview, which needs none of Expo's online services. */
export const PREVIEW_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: API_URL,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
