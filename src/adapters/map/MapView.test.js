import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { buildScreenRectangle, CAMERA } from '../../../test/mapFixtures';
import { createProjection } from '../../domain/mapProjection';
import { MapView } from './MapView';

const mockNativeMap = { animateCamera: jest.fn(), coordinateForPoint: jest.fn() };
const mockRenderPolygon = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function NativeMapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockNativeMap);
      return <View testID="native-map" {...props} />;
    },
    Polygon(props) {
      mockRenderPolygon(props);
      return <View testID="polygon" />;
    },
    Polyline: (props) => <View testID="polyline" {...props} />,
    Marker: (props) => <View testID="marker" {...props} />,
  };
});

const FRAME = { width: 400, height: 800, padding: { top: 100, right: 0, bottom: 300, left: 0 } };
const POLYGON = { id: 'first', boundary: buildScreenRectangle(0, 0, 300), holes: [buildScreenRectangle(50, 50, 50)] };
const LABEL = { id: 'first', coordinate: CAMERA.center, content: <Text>North Block</Text> };

async function renderMap(overrides) {
  const props = {
    ref: createRef(),
    frame: FRAME,
    initialCamera: CAMERA,
    polygons: [POLYGON],
    lines: [],
    labels: [LABEL],
    onLoad: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  await render(<MapView {...props} />);
  return props;
}

const fireMapEvent = (name, event) => fireEvent(screen.getByTestId('native-map'), name, event);

/** Builds the region of the padded area, as Android's OnRegionChangeEvent does. */
function buildRegion(camera) {
  const { toCoordinate } = createProjection(camera, FRAME);
  const northWest = toCoordinate({ x: 0, y: 100 });
  const southEast = toCoordinate({ x: 400, y: 500 });
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: camera.center.lng,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test('mounts no native map before it has a camera', async () => {
  await renderMap({ initialCamera: null, frame: null });
  expect(screen.queryByTestId('native-map')).toBeNull();
});

test("requests Google's satellite view, padded and without rotation or pitch", async () => {
  await renderMap();
  expect(screen.getByTestId('native-map').props).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
    mapPadding: FRAME.padding,
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test.each([
  ['a farm', CAMERA],
  ['a continent', { center: { lat: 60, lng: 15 }, zoom: 4 }],
  ['the antimeridian', { center: { lat: -16.8, lng: 179.999 }, zoom: 14.5 }],
])('derives the camera from the region of %s', async (_, { center, zoom }) => {
  const { onCameraIdle } = await renderMap();
  await fireMapEvent('regionChangeComplete', buildRegion({ center, zoom }));
  expect(onCameraIdle).toHaveBeenCalledWith({
    center: { lat: expect.closeTo(center.lat, 8), lng: expect.closeTo(center.lng, 8) },
    zoom: expect.closeTo(zoom, 6),
  });
});

test('reports onMapLoaded as onLoad', async () => {
  const { onLoad } = await renderMap();
  await fireMapEvent('mapLoaded');
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('defers moveCamera until the native map is ready', async () => {
  const { ref } = await renderMap();
  ref.current.moveCamera({ center: { lat: 1, lng: 2 }, zoom: 15 });
  expect(mockNativeMap.animateCamera).not.toHaveBeenCalled();

  await fireMapEvent('mapReady');
  expect(mockNativeMap.animateCamera.mock.calls[0][0]).toMatchObject({
    center: { latitude: 1, longitude: 2 },
    zoom: 15,
  });
});

test('does not repeat a finished camera move when the native map is ready again', async () => {
  const { ref } = await renderMap();
  await fireMapEvent('mapReady');
  ref.current.moveCamera(CAMERA);
  await fireMapEvent('regionChangeComplete', buildRegion(CAMERA));
  await fireMapEvent('mapReady');
  expect(mockNativeMap.animateCamera).toHaveBeenCalledTimes(1);
});

describe('after a change of padding', () => {
  const TARGET = { center: { lat: 1, lng: 2 }, zoom: 15 };
  const NATIVE_CENTER = { latitude: expect.closeTo(1, 8), longitude: expect.closeTo(2, 8) };
  const UNPADDED_FRAME = { ...FRAME, padding: { top: 0, right: 0, bottom: 0, left: 0 } };

  test('moves the camera to its last idle position', async () => {
    const props = await renderMap();
    await fireMapEvent('mapReady');
    await fireMapEvent('regionChangeComplete', buildRegion(TARGET));
    await screen.rerender(<MapView {...props} frame={UNPADDED_FRAME} />);
    jest.runOnlyPendingTimers();
    expect(mockNativeMap.animateCamera.mock.lastCall[0].center).toEqual(NATIVE_CENTER);
  });

  test('repeats the camera move that the change interrupted', async () => {
    const props = await renderMap();
    await fireMapEvent('mapReady');
    props.ref.current.moveCamera(TARGET);
    await screen.rerender(<MapView {...props} frame={UNPADDED_FRAME} />);
    await fireMapEvent('regionChangeComplete', buildRegion(CAMERA));
    jest.runOnlyPendingTimers();
    expect(mockNativeMap.animateCamera.mock.calls[1][0].center).toEqual(NATIVE_CENTER);
  });
});

test('mounts new overlays when the native map is ready again', async () => {
  await renderMap();
  await fireMapEvent('mapReady');
  const firstPolygon = screen.getByTestId('polygon');
  await fireMapEvent('mapReady');
  expect(screen.getByTestId('polygon')).not.toBe(firstPolygon);
});

test('mounts a new polygon on iOS when a hole moves', async () => {
  const props = await renderMap();
  const firstPolygon = screen.getByTestId('polygon');
  await screen.rerender(<MapView {...props} polygons={[{ ...POLYGON, holes: [buildScreenRectangle(60, 60, 50)] }]} />);
  expect(screen.getByTestId('polygon')).not.toBe(firstPolygon);
});

test('keeps the polygon mounted when only its boundary moves', async () => {
  const props = await renderMap();
  const firstPolygon = screen.getByTestId('polygon');
  await screen.rerender(<MapView {...props} polygons={[{ ...POLYGON, boundary: buildScreenRectangle(0, 0, 310) }]} />);
  expect(screen.getByTestId('polygon')).toBe(firstPolygon);
});

test('reports a tap as a coordinate', async () => {
  const { onPress } = await renderMap();
  await fireMapEvent('press', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('reports a tap on a label at the touched point', async () => {
  const { onPress } = await renderMap();
  mockNativeMap.coordinateForPoint.mockImplementation(async ({ x, y }) => ({ latitude: y, longitude: x }));
  await fireMapEvent('touchStart', { nativeEvent: { locationX: 30, locationY: 40 } });
  await fireMapEvent('markerPress', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onPress).toHaveBeenCalledWith({ lat: 40, lng: 30 });
});

test('draws polygons that are not tappable', async () => {
  await renderMap();
  expect(mockRenderPolygon.mock.lastCall[0].tappable).toBe(false);
});

test('converts the vertices of holes', async () => {
  await renderMap();
  const { lat, lng } = POLYGON.holes[0][0];
  expect(mockRenderPolygon.mock.lastCall[0].holes[0][0]).toEqual({ latitude: lat, longitude: lng });
});

test('renders only the polygons whose fields changed', async () => {
  const props = await renderMap();
  mockRenderPolygon.mockClear();
  await screen.rerender(<MapView {...props} polygons={[{ ...POLYGON }, { ...POLYGON, id: 'second' }]} />);
  expect(mockRenderPolygon).toHaveBeenCalledTimes(1);
});

test('stops tracking view changes of a label after its layout', async () => {
  await renderMap();
  await fireEvent(screen.getByText('North Block').parent, 'layout');
  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
});
