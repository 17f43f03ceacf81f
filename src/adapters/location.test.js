jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: -19.6, longitude: 147.4, accuracy: 4 } })),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(),
}));

let Location;
let location;

// The adapter has module state, so each test loads it as a new launch would.
beforeEach(() => {
  jest.resetModules();
  require('react-native').Platform.OS = 'android';
  Location = require('expo-location');
  ({ location } = require('./location'));
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('getPermission reports %j as "%s"', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getPermission()).toBe(expected);
});

test('requestPermission resolves to the status', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  expect(await location.requestPermission()).toBe('granted');
});

test('getPermission reports "denied" after a denied request, although Android can ask again', async () => {
  const response = { status: 'denied', canAskAgain: true };
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  await location.requestPermission();
  expect(await location.getPermission()).toBe('denied');
});

test('getPosition resolves to the coordinate and its accuracy', async () => {
  expect(await location.getPosition()).toEqual({ lat: -19.6, lng: 147.4, accuracyM: 4 });
});

test.each([
  [true, false],
  [false, true],
])('getPosition with services enabled %s sets mayShowUserSettingsDialog to %s', async (isEnabled, expected) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  await location.getPosition();
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(expected);
});
