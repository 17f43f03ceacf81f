import { buildScreenRectangle, toCoordinate } from '../../../test/mapFixtures';
import { findZoneAt } from './findZoneAt';

const outerZone = { boundary: buildScreenRectangle(0, 0, 500), holes: [buildScreenRectangle(300, 300, 100)] };
const innerZone = { boundary: buildScreenRectangle(100, 100, 100), holes: [] };

test.each([
  ['the zone that contains the coordinate', [50, 50], outerZone],
  ['the smaller of two nested zones', [150, 150], innerZone],
  ['null inside a hole', [350, 350], null],
  ['null outside every zone', [600, 50], null],
])('findZoneAt returns %s', (_, point, expectedZone) => {
  expect(findZoneAt(toCoordinate(point), [outerZone, innerZone])).toBe(expectedZone);
});
