import { buildScreenCircle, buildScreenRectangle, toCoordinate } from '../../../test/mapFixtures';
import {
  changePivot,
  closeLastHole,
  createShape,
  deleteVertex,
  findVertexLimitError,
  getNextBoundaryAddress,
  getNextHoleAddress,
  insertVertex,
  moveVertex,
} from './shapeEdits';

const boundary = buildScreenRectangle(100, 100, 400);
const triangle = buildScreenRectangle(200, 200, 50).slice(0, 3);
const besideFirstEdge = toCoordinate([300, 80]);

function traceRing(shape, vertices, getNextAddress) {
  return vertices.reduce((current, vertex) => insertVertex(current, getNextAddress(current, vertex), vertex), shape);
}

describe('adding a boundary vertex', () => {
  test('appends it while the boundary is being traced', () => {
    const vertices = [...boundary, besideFirstEdge];
    expect(traceRing(createShape(), vertices, getNextBoundaryAddress).boundary).toEqual(vertices);
  });

  test('inserts it into the nearest edge of a saved boundary', () => {
    const shape = traceRing(createShape({ boundary }), [besideFirstEdge], getNextBoundaryAddress);
    expect(shape.boundary[1]).toBe(besideFirstEdge);
  });
});

describe('holes', () => {
  const traceHole = (shape, vertices) => traceRing(shape, vertices, getNextHoleAddress);

  test('a vertex after closeLastHole starts another hole', () => {
    const shape = closeLastHole(traceHole(createShape({ boundary }), triangle));
    expect(traceHole(shape, [besideFirstEdge]).holes).toEqual([triangle, [besideFirstEdge]]);
  });

  test('an incomplete hole stays open', () => {
    const shape = closeLastHole(traceHole(createShape({ boundary }), triangle.slice(0, 2)));
    expect(traceHole(shape, triangle.slice(2)).holes).toEqual([triangle]);
  });

  test('deleting the only vertex of a hole removes the hole', () => {
    const shape = traceHole(createShape({ boundary }), triangle.slice(0, 1));
    expect(deleteVertex(shape, { ringIndex: 1, vertexIndex: 0 })).toEqual(createShape({ boundary }));
  });

  test('deleting a vertex of an earlier triangular hole removes the hole', () => {
    const lastHole = buildScreenRectangle(300, 300, 50);
    const shape = createShape({ boundary, holes: [triangle, lastHole] });
    expect(deleteVertex(shape, { ringIndex: 1, vertexIndex: 0 }).holes).toEqual([lastHole]);
  });
});

test('moving a vertex of a pivot makes it an ordinary boundary', () => {
  const shape = changePivot(createShape(), { center: boundary[0], radiusM: 400 });
  expect(moveVertex(shape, { ringIndex: 0, vertexIndex: 0 }, besideFirstEdge).pivot).toBeNull();
});

test.each([
  ['tooManyVertices', { boundary: buildScreenCircle(500, 300), holes: [] }, 0],
  ['tooManyHoles', { boundary, holes: Array(50).fill(triangle) }, 51],
  ['tooManyHoleVertices', { boundary, holes: [buildScreenCircle(2000, 20)] }, 1],
])('findVertexLimitError returns %s at the limit', (expectedCode, shape, ringIndex) => {
  expect(findVertexLimitError(shape, ringIndex).code).toBe(expectedCode);
});

test('findVertexLimitError allows the 500th vertex', () => {
  expect(findVertexLimitError({ boundary: buildScreenCircle(499, 300), holes: [] }, 0)).toBeNull();
});
