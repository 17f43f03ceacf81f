import { buildScreenCircle, buildScreenRectangle, PROJECTION } from '../../../test/mapFixtures';
import { layOutHandles } from './handleLayout';

const layOutBoundary = (boundary, selectedAddress = null) => layOutHandles({ boundary }, selectedAddress, PROJECTION);
const listVertexIndexes = (handles) => handles.map(({ address }) => address.vertexIndex);

test('omits vertices outside the frame', () => {
  const { vertexHandles } = layOutBoundary(buildScreenRectangle(700, 100, 400));
  expect(listVertexIndexes(vertexHandles)).toEqual([0, 3]);
});

test('omits the midpoint of an edge that has no room for it', () => {
  const { midpointHandles } = layOutBoundary(buildScreenRectangle(100, 100, 300, 80));
  expect(listVertexIndexes(midpointHandles)).toEqual([1, 3]);
});

describe('a ring of 500 vertices', () => {
  const boundary = buildScreenCircle(500, 300);

  test('gets handles at least 32 dp apart', () => {
    const points = layOutBoundary(boundary).vertexHandles.map(({ point }) => point);
    const gaps = points.map(({ x, y }, index) => Math.hypot(x - points.at(index - 1).x, y - points.at(index - 1).y));
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(32);
  });

  test('is reported as having hidden vertices', () => {
    expect(layOutBoundary(boundary).hasHiddenVertices).toBe(true);
  });

  test('keeps a handle for the selected vertex', () => {
    const { vertexHandles } = layOutBoundary(boundary, { ringIndex: 0, vertexIndex: 1 });
    expect(listVertexIndexes(vertexHandles)).toContain(1);
  });
});
