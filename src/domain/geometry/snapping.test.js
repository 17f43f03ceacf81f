import { createLocalPlane } from './localPlane';
import { findOverlappingZones } from './overlap';
import { buildSnapIndex, findInsertionIndex, findSnapTarget } from './snapping';

const TOLERANCE_M = 10;

const plane = createLocalPlane({ lat: -19.6, lng: 147.4 });
const toVertex = (eastM, northM) => plane.unprojectPoint([eastM, northM]);
const buildSquare = (min, max) => [toVertex(min, min), toVertex(max, min), toVertex(max, max), toVertex(min, max)];

const zone = { boundary: buildSquare(0, 300), holes: [buildSquare(100, 200)] };
const snapToZones = (vertex, zones = [zone]) => findSnapTarget(vertex, buildSnapIndex(zones), TOLERANCE_M);

describe('findSnapTarget', () => {
  test('prefers a vertex to a nearer edge', () => {
    expect(snapToZones(toVertex(301, 6)).coordinate).toBe(zone.boundary[1]);
  });

  test('returns the nearest point of an edge', () => {
    const { coordinate } = snapToZones(toVertex(308, 150));
    expect(plane.projectVertex(coordinate)).toEqual([expect.closeTo(300, 4), expect.closeTo(150, 4)]);
  });

  test('snaps to a hole', () => {
    expect(snapToZones(toVertex(103, 103)).coordinate).toBe(zone.holes[0][0]);
  });

  test('returns null beyond the tolerance', () => {
    expect(snapToZones(toVertex(311, 150))).toBeNull();
  });

  test('does not extend an edge past its end', () => {
    expect(snapToZones(toVertex(308, 308))).toBeNull();
  });

  test('chooses the nearer of two zones', () => {
    const neighbor = { boundary: buildSquare(306, 600), holes: [] };
    expect(snapToZones(toVertex(304, 304), [zone, neighbor]).zone).toBe(neighbor);
  });

  test('snaps across the antimeridian', () => {
    const boundary = [
      { lat: -17, lng: 179.99999 },
      { lat: -17, lng: 179.99 },
      { lat: -17.01, lng: 179.99 },
    ];
    expect(snapToZones({ lat: -17, lng: -179.99999 }, [{ boundary }]).coordinate).toBe(boundary[0]);
  });

  test('removes the overlap of a narrow zone that was traced inside its neighbor', () => {
    const traced = [toVertex(293, 50), toVertex(293, 250), toVertex(350, 250), toVertex(350, 50)];
    const snapped = traced.map((vertex) => snapToZones(vertex)?.coordinate ?? vertex);
    const countOverlaps = (boundary) => findOverlappingZones({ boundary, holes: [] }, [zone]).length;
    expect([traced, snapped].map(countOverlaps)).toEqual([1, 0]);
  });
});

describe('findInsertionIndex', () => {
  test.each([
    ['the second edge', toVertex(330, 150), 2],
    ['the closing edge', toVertex(-30, 150), 4],
  ])('splits %s for a coordinate beside it', (_, vertex, expectedIndex) => {
    expect(findInsertionIndex(zone.boundary, vertex)).toBe(expectedIndex);
  });
});
