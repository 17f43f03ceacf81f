import { getBounds } from './bounds';

test('getBounds encloses the vertices', () => {
  const vertices = [
    { lat: 2, lng: 10 },
    { lat: -1, lng: 12 },
  ];
  expect(getBounds(vertices)).toEqual({ south: -1, west: 10, north: 2, east: 12 });
});

test.each([
  [179, -179],
  [-179, 179],
])('getBounds extends east past 180 for the longitudes %i and %i', (...longitudes) => {
  expect(getBounds(longitudes.map((lng) => ({ lat: 0, lng })))).toMatchObject({ west: 179, east: 181 });
});

test('getBounds is null for no vertices', () => {
  expect(getBounds([])).toBeNull();
});
