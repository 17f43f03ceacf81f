import { findDestination } from '../../domain/geometry/pivot';
import { getPivotHandleCoordinates, measurePivotParameter } from './pivotGeometry';

const pivot = { center: { lat: -19.6, lng: 147.4 }, radiusM: 400, startBearing: 300, endBearing: 60 };

test.each(['center', 'radiusM', 'startBearing', 'endBearing'])('an unmoved handle keeps %s', (parameter) => {
  const coordinate = getPivotHandleCoordinates(pivot)[parameter];
  expect(measurePivotParameter(pivot, parameter, coordinate)).toBe(pivot[parameter]);
});

test('the radius handle of a sector that spans north lies on its arc', () => {
  expect(getPivotHandleCoordinates(pivot).radiusM.lat).toBeCloseTo(findDestination(pivot.center, 0, 400).lat, 8);
});

test('dragging the radius handle to the center gives the minimum radius', () => {
  expect(measurePivotParameter(pivot, 'radiusM', pivot.center)).toBe(10);
});
