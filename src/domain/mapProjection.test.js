import * as fc from 'fast-check';
import { createProjection, fitCamera } from './mapProjection';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const FRAME = { width: 400, height: 800, padding: NO_PADDING };
const CENTER = { lat: -19.6, lng: 147.4 };

const expectPoint = (point, x, y) => expect(point).toEqual({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });

describe('createProjection', () => {
  test('draws the camera center at the center of the padded area', () => {
    const frame = { ...FRAME, padding: { top: 100, right: 0, bottom: 400, left: 40 } };
    expectPoint(createProjection({ center: CENTER, zoom: 16 }, frame).toPoint(CENTER), 220, 250);
  });

  test('puts a tile corner of zoom 3 at 256 dp from the origin', () => {
    const projection = createProjection({ center: { lat: 0, lng: 0 }, zoom: 3 }, FRAME);
    expectPoint(projection.toPoint({ lat: 40.979898, lng: 45 }), 200 + 256, 400 - 256);
  });

  test('continues across the antimeridian', () => {
    const projection = createProjection({ center: { lat: 0, lng: 157.5 }, zoom: 3 }, FRAME);
    expectPoint(projection.toPoint({ lat: 0, lng: -157.5 }), 200 + 256, 400);
  });

  test('toPoint inverts toCoordinate', () => {
    const range = (min, max) => fc.double({ min, max, noNaN: true });
    const cameras = fc.record({
      center: fc.record({ lat: range(-70, 70), lng: range(-180, 180) }),
      zoom: range(6, 21),
    });
    fc.assert(
      fc.property(cameras, range(0, 400), range(0, 800), (camera, x, y) => {
        const { toPoint, toCoordinate } = createProjection(camera, FRAME);
        expectPoint(toPoint(toCoordinate({ x, y })), x, y);
      }),
    );
  });
});

describe('fitCamera', () => {
  test('fills the padded width with wide bounds', () => {
    const frame = { ...FRAME, padding: { ...NO_PADDING, left: 100 } };
    const camera = fitCamera({ south: -19.601, west: 147.4, north: -19.6, east: 147.42 }, frame);
    const { toPoint } = createProjection(camera, frame);
    const edges = [147.4, 147.42].map((lng) => Math.round(toPoint({ lat: -19.6, lng }).x));
    expect(edges).toEqual([100, 400]);
  });

  test('wraps the center of bounds that cross the antimeridian', () => {
    expect(fitCamera({ south: -17, west: 179.9, north: -16.9, east: 180.3 }, FRAME).center.lng).toBeCloseTo(-179.9);
  });

  test('limits the zoom for a single point', () => {
    expect(fitCamera({ south: 1, west: 2, north: 1, east: 2 }, FRAME).zoom).toBe(21);
  });
});
