import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildZone } from '../../../test/builders';
import { UnloadedMapView } from '../../../test/fakes/MapView';
import { buildScreenRectangle } from '../../../test/mapFixtures';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';
import { getMap } from '../../../test/zoneEditorActions';
import { createProjection } from '../../domain/mapProjection';
import { LOAD_TIMEOUT_MS } from './useMapLoadStatus';

const FAILURE_MESSAGE = 'The satellite map did not load.';
const POSITION = { lat: -43.9, lng: 171.7 };

const getCamera = () => getMap().props.initialCamera;

function renderWithLocation(permission, overrides, zones = []) {
  const location = {
    getPermission: async () => permission,
    getPosition: async () => ({ ...POSITION, accuracyM: 5 }),
    ...overrides,
  };
  return renderApp({ adapters: { location }, records: { zone: zones } });
}

describe('the first camera', () => {
  test('shows every zone', async () => {
    const zones = [buildZone(), buildZone({ name: 'Far Block', boundary: buildScreenRectangle(5000, -3000, 100) })];
    await renderApp({ records: { zone: zones } });
    await screen.findByTestId('map');
    const { toPoint, isVisible } = createProjection(getCamera(), getMap().props.frame);
    expect(zones.flatMap((zone) => zone.boundary.map(toPoint)).every(isVisible)).toBe(true);
  });

  test('shows the position of a user who has no zones and has allowed location', async () => {
    await renderWithLocation('granted');
    await waitFor(() => expect(getCamera()).toEqual({ center: POSITION, zoom: 16 }));
  });
});

test('a tap on the wide view zooms in on that position', async () => {
  await renderWithLocation('denied');
  await fireEvent(await screen.findByTestId('map'), 'press', POSITION);
  expect(getCamera()).toEqual({ center: POSITION, zoom: 7 });
});

describe('Go to coordinates', () => {
  async function submitCoordinates(text) {
    await renderApp();
    await pressButton('Enter coordinates');
    await enterText('Latitude and longitude', text);
    await pressButton('Go');
  }

  test('moves the camera', async () => {
    await submitCoordinates('-43.9, 171.7');
    await waitFor(() => expect(getCamera().center).toEqual(POSITION));
  });

  test('explains text that is not a position', async () => {
    await submitCoordinates('Ashburton');
    expect(await screen.findByText(/Enter a latitude and then a longitude/)).toBeVisible();
  });
});

describe('Centre on me', () => {
  test('is hidden once the permission is denied', async () => {
    await renderWithLocation('undetermined', { requestPermission: async () => 'denied' }, [buildZone()]);
    await pressButton('Centre on me');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Centre on me' })).toBeNull());
  });

  test('reports a position request that fails', async () => {
    await renderWithLocation('granted', { getPosition: () => Promise.reject(new Error('Disabled')) }, [buildZone()]);
    await pressButton('Centre on me');
    expect(await screen.findByText(/Your position could not be found/)).toBeVisible();
  });
});

describe('a map that has not loaded within the timeout', () => {
  async function renderFailedMap() {
    const app = await renderApp({ adapters: { MapView: UnloadedMapView }, records: { zone: [buildZone()] } });
    await screen.findByTestId('map');
    await act(() => jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS));
    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
    return app;
  }

  test('still draws the zones', async () => {
    await renderFailedMap();
    expect(getMap().props.polygons).toHaveLength(1);
  });

  test('loses its banner when it loads late', async () => {
    await renderFailedMap();
    await fireEvent(getMap(), 'load');
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  test('is mounted again by Retry', async () => {
    await renderFailedMap();
    const failedMap = getMap();
    await pressButton('Retry');
    expect(failedMap).not.toBeOnTheScreen();
  });

  test('is mounted again on reconnection', async () => {
    const { adapters } = await renderFailedMap();
    const failedMap = getMap();
    await act(() => adapters.network.setOnline(false));
    await act(() => adapters.network.setOnline(true));
    expect(failedMap).not.toBeOnTheScreen();
  });
});
