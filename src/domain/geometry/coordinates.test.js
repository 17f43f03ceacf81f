import * as fc from 'fast-check';
import { vertexArbitrary } from '../../../test/shapes';
import { parseCoordinates } from './coordinates';

test.each([
  '-34.5125, 146.25',
  ' (-34.5125,146.25)\n',
  '-34.5125\t146.25',
  '−34.5125, +146.25',
  '\u200e-34.5125,\u00a0146.25\u200f',
  '-34,5125; 146,25',
  '-34,5125 146,25',
  '-34,5125, 146,25',
  '-34,5125,146,25',
  '34.5125° S, 146.25° E',
  '34,5125° S, 146,25° E',
  's34.5125 e146.25',
  '-34.5125 S, 146.25 E',
  '146.25E 34.5125S',
  'Lat: -34.5125 Long: 146.25',
  'Lat. -34,5125 Lon. 146,25',
  'longitude=146.25, latitude=-34.5125',
  `34°30'45.0"S 146°15'00.0"E`,
  '34º 30’ 45” S, 146º 15’ E',
  '-34°30′45″, 146°15′',
  '34 30 45 S 146 15 0 E',
  `S 34° 30.750' E 146° 15.000'`,
  'https://www.google.com/maps/@-34.5125,146.25,1250m/data=!3m1!1e3',
  'https://www.google.com/maps/place/Farm/@-34.4,146.1,15z/data=!4m4!3m3!8m2!3d-34.5125!4d146.25',
  'https://www.google.com/maps/search/?api=1&query=-34.5125%2C146.25',
  'https://www.google.com/maps/search/-34.5125,+146.25',
  'Dropped pin https://maps.apple.com/?ll=-34.5125,146.25&q=Dropped%20Pin',
  'https://www.openstreetmap.org/?mlat=-34.5125&mlon=146.25#map=15/-34.4/146.1',
  'https://www.openstreetmap.org/#map=15/-34.5125/146.25',
  'https://www.bing.com/maps?cp=-34.5125%7E146.25&lvl=16',
  'geo:0,0?q=-34.5125,146.25(Shed)',
])('parseCoordinates reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(-34.5125, 9), lng: 146.25 });
});

test.each([
  '',
  'North Block',
  '-34.5',
  '-34,5',
  '-34.5, 146.25, 12',
  '-34.5, 146.25 km',
  '146.25, -34.5',
  '34.5, 181',
  '34.5 N, 46.25 S',
  `34°61'S 146°15'E`,
  '34.5 30 146 15',
  'https://maps.app.goo.gl/a1B2c3',
])('parseCoordinates returns null for %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('parseCoordinates reads the Spanish O as west', () => {
  expect(parseCoordinates('40,5° N, 3,75° O')).toEqual({ lat: 40.5, lng: -3.75 });
});

test('parseCoordinates applies the sign of zero degrees to the minutes', () => {
  expect(parseCoordinates(`-0°30', 37°15'`)).toEqual({ lat: -0.5, lng: 37.25 });
});

test('parseCoordinates reads back any position printed with 6 decimals', () => {
  fc.assert(
    fc.property(vertexArbitrary, ({ lat, lng }) => {
      expect(parseCoordinates(`${lat.toFixed(6)}, ${lng.toFixed(6)}`)).toEqual({ lat, lng });
    }),
  );
});
