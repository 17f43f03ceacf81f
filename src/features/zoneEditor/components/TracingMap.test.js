import { act, fireEvent, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { buildZone } from '../../../../test/builders';
import { MapView, UnloadedMapView } from '../../../../test/fakes/MapView';
import { buildScreenCircle, buildScreenRectangle, CAMERA, toCoordinate } from '../../../../test/mapFixtures';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressControl } from '../../../../test/userActions';
import {
  dragHandle,
  getEditedPolygon,
  getMap,
  openNewZone,
  openZoneForEditing,
  startHandleDrag,
  tapMap,
  touchHandle,
} from '../../../../test/zoneEditorActions';

const SQUARE = buildScreenRectangle(300, 300, 200);
const FIRST_VERTEX = 'vertex-0-0';

async function traceSquare(options) {
  const app = await renderApp({ isTablet: true, ...options });
  await openNewZone();
  await tapMap(SQUARE);
  return app;
}

function expectNear(point) {
  const { lat, lng } = toCoordinate(point);
  return { lat: expect.closeTo(lat, 7), lng: expect.closeTo(lng, 7) };
}

describe('vertex gestures', () => {
  test('a vertex that is held and then dragged is moved, not deleted', async () => {
    await traceSquare();
    const hold = await touchHandle(FIRST_VERTEX, 'long-press');
    await dragHandle(FIRST_VERTEX, [-40, -20]);
    await hold.release();
    expect(getEditedPolygon().boundary).toEqual([expectNear([260, 280]), ...SQUARE.slice(1)]);
  });

  test('one Undo restores a dragged vertex', async () => {
    await traceSquare();
    const drag = await startHandleDrag(FIRST_VERTEX, [-10, 0]);
    await drag.moveTo([-40, -20]);
    await drag.release();
    await pressButton('Undo');
    expect(getEditedPolygon().boundary).toEqual(SQUARE);
  });

  test('a long press deletes the vertex', async () => {
    await traceSquare();
    const hold = await touchHandle(FIRST_VERTEX, 'long-press');
    await hold.release();
    expect(getEditedPolygon().boundary).toEqual(SQUARE.slice(1));
  });

  test('Delete removes the tapped vertex', async () => {
    await traceSquare();
    await touchHandle(FIRST_VERTEX, 'tap');
    await pressButton('Delete');
    expect(getEditedPolygon().boundary).toEqual(SQUARE.slice(1));
  });

  test('dragging a midpoint inserts a vertex', async () => {
    await traceSquare();
    await dragHandle('midpoint-0-1', [0, -50]);
    expect(getEditedPolygon().boundary).toEqual([SQUARE[0], expectNear([400, 250]), ...SQUARE.slice(1)]);
  });

  test('the area follows a drag before it ends', async () => {
    await traceSquare();
    await startHandleDrag(FIRST_VERTEX, [100, 100]);
    await act(() => jest.advanceTimersByTime(100));
    expect(screen.getByTestId('live-area')).toHaveTextContent('10.07 ha');
  });

  test('crossing edges are marked during a drag', async () => {
    await traceSquare();
    await startHandleDrag(FIRST_VERTEX, [300, 100]);
    expect(getMap().props.lines.map(({ id }) => id)).toEqual(['crossing-1', 'crossing-3']);
  });

  test('dragging a vertex re-renders no other zone of a 400-zone farm', async () => {
    const renderedIds = new Set();
    const ItemProbe = memo(function ItemProbe({ item }) {
      renderedIds.add(item.id);
      return null;
    });
    const ProbedMapView = (props) => (
      <MapView {...props}>
        {[...props.polygons, ...props.labels].map((item) => (
          <ItemProbe key={item.id} item={item} />
        ))}
      </MapView>
    );
    const zones = Array.from({ length: 400 }, (_, index) => {
      const boundary = buildScreenRectangle(550 + (index % 20) * 100, Math.floor(index / 20) * 100, 100);
      return buildZone({ name: `Block ${index}`, boundary });
    });
    await traceSquare({ records: { zone: zones }, adapters: { MapView: ProbedMapView } });
    expect(renderedIds.size).toBeGreaterThan(400);
    renderedIds.clear();

    const drag = await startHandleDrag('vertex-0-1', [10, 0]);
    await drag.moveTo([45, 0]);
    await drag.release();

    expect([...renderedIds]).toEqual(['edited']);
  });
});

test('the editor of a first zone moves to a position that arrives after it has opened', async () => {
  const { promise, resolve } = Promise.withResolvers();
  await renderApp({ adapters: { location: { getPermission: async () => 'granted', getPosition: () => promise } } });
  await pressButton('New zone');
  await screen.findByRole('radio', { name: 'Trace' });
  await act(() => resolve({ ...CAMERA.center, accuracyM: 5 }));
  expect(getMap().props.initialCamera).toEqual(CAMERA);
});

describe('map taps', () => {
  test('four taps inside another zone give four vertices and the overlap warning', async () => {
    await traceSquare({ records: { zone: [buildZone({ boundary: buildScreenRectangle(200, 200, 400) })] } });
    expect(getEditedPolygon().boundary).toEqual(SQUARE);
    expect(await screen.findByText('Overlaps North Block. You can still save.')).toBeVisible();
  });

  test('add nothing until the map has loaded', async () => {
    await traceSquare({ adapters: { MapView: UnloadedMapView } });
    await fireEvent(getMap(), 'load');
    await tapMap(SQUARE.slice(1));
    expect(getEditedPolygon().boundary).toEqual(SQUARE.slice(1));
  });

  test('zoom in while fields are too small to trace', async () => {
    await renderApp({ isTablet: true });
    await openNewZone({ ...CAMERA, zoom: 5 });
    await tapMap([SQUARE[0]]);
    expect(getMap().props.initialCamera).toEqual({ center: SQUARE[0], zoom: 9 });
  });

  test('are refused with the limit at 500 vertices', async () => {
    await renderApp({ isTablet: true, records: { zone: [buildZone({ boundary: buildScreenCircle(500, 300) })] } });
    await openZoneForEditing('North Block');
    await tapMap([toCoordinate([800, 400])]);
    expect(screen.getByText('A boundary can have up to 500 corners')).toBeVisible();
  });

  test('a hole that leaves the boundary disables Save with the reason', async () => {
    await traceSquare();
    await pressControl('radio', 'Cut out');
    await tapMap(buildScreenRectangle(450, 350, 100));
    expect(screen.getByText('A cut-out must stay inside the boundary')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save zone' })).toBeDisabled();
  });
});

describe('Add a corner where I stand', () => {
  async function addPositionVertex(position) {
    const { adapters } = await traceSquare();
    adapters.location.getPosition.mockResolvedValue(position);
    await pressButton('Add a corner where I stand');
    return screen.findByText(/GPS accuracy/);
  }

  test('appends the position', async () => {
    await addPositionVertex({ lat: -19.6, lng: 147.395, accuracyM: 4 });
    expect(getEditedPolygon().boundary).toEqual([...SQUARE, { lat: -19.6, lng: 147.395 }]);
  });

  test('adds the same position once', async () => {
    await addPositionVertex({ lat: -19.6, lng: 147.395, accuracyM: 4 });
    await pressButton('Add a corner where I stand');
    expect(getEditedPolygon().boundary).toHaveLength(5);
  });

  test('ignores a position that arrives after its editor has closed', async () => {
    const { promise, resolve } = Promise.withResolvers();
    const { adapters } = await renderApp({ isTablet: true, records: { zone: [buildZone({ boundary: SQUARE })] } });
    await openNewZone();
    adapters.location.getPosition.mockReturnValue(promise);
    await pressButton('Add a corner where I stand');
    await pressButton('Close');
    await openZoneForEditing('North Block');

    await act(() => resolve({ lat: -19.6, lng: 147.395, accuracyM: 4 }));

    expect(getEditedPolygon().boundary).toEqual(SQUARE);
  });

  test.each([
    [3.2, 'Corner added. GPS accuracy: ±4 m'],
    [35, 'GPS accuracy is only ±35 m. Check this corner on the map.'],
  ])('reports an accuracy of %d m', async (accuracyM, expectedMessage) => {
    expect(await addPositionVertex({ lat: -19.6, lng: 147.395, accuracyM })).toHaveTextContent(expectedMessage);
  });
});
