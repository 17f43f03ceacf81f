/* global HermesInternal */
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { reportError, sanitizeError } from '../services/crashReporting/reportError';

// This call installs Firebase's global error handler, which sends an error's message as it is.
const crashlytics = getCrashlytics();

export const crashReporter = {
  recordError: (error) => recordError(crashlytics, error),
};

function installSanitizingHandlers() {
  const firebaseHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => firebaseHandler(sanitizeError(error, 'uncaughtError'), isFatal));

  // Firebase tracks only the rejections of the `promise` package, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(crashReporter, reason, 'unhandledRejection'),
  });
}

// A debug build sends no reports, and LogBox needs the original errors.
if (!__DEV__) {
  installSanitizingHandlers();
}
