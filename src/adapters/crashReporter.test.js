const mockFirebaseHandler = jest.fn();
const mockRecordError = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics() {
    global.ErrorUtils.setGlobalHandler(mockFirebaseHandler);
    return 'crashlytics';
  },
  recordError: mockRecordError,
}));

function loadAdapter({ isDebugBuild }) {
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  jest.replaceProperty(global, '__DEV__', isDebugBuild);
  jest.resetModules();
  return require('./crashReporter').crashReporter;
}

afterEach(() => jest.restoreAllMocks());

test('recordError passes the error to Crashlytics', () => {
  const error = new Error('sync: ApiError 500');
  loadAdapter({ isDebugBuild: false }).recordError(error);
  expect(mockRecordError).toHaveBeenLastCalledWith('crashlytics', error);
});

test("a fatal error reaches Firebase's handler without its message", () => {
  loadAdapter({ isDebugBuild: false });
  ErrorUtils.getGlobalHandler()(new TypeError('North Block is not a function'), true);
  expect(mockFirebaseHandler).toHaveBeenLastCalledWith(new Error('uncaughtError: TypeError'), true);
});

test('an unhandled rejection is recorded without its message', () => {
  loadAdapter({ isDebugBuild: false });
  const [{ onUnhandled }] = global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new RangeError('North Block'));

  expect(mockRecordError).toHaveBeenLastCalledWith('crashlytics', new Error('unhandledRejection: RangeError'));
});

test('a debug build keeps the original error handler', () => {
  loadAdapter({ isDebugBuild: true });
  expect(ErrorUtils.getGlobalHandler()).toBe(mockFirebaseHandler);
});
