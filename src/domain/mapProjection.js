// Web Mercator, as Google Maps draws it without rotation or pitch.
// A camera is `{ center, zoom }`. A frame is the map view's `{ width, height, padding }` in dp.
// The camera's center is drawn at the center of the frame's padded area.

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 21;

const TILE_SIZE = 256;
const MAX_LATITUDE = 85.05;
const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns the difference of two world x values that is shortest around the globe. */
const wrapDifference = (difference) => difference - Math.round(difference);

export const clampZoom = (zoom) => clampValue(zoom, MIN_ZOOM, MAX_ZOOM);

export const getWorldSize = (zoom) => TILE_SIZE * 2 ** zoom;

/** Returns the position of a coordinate on the unit square, whose origin is the north-west corner of the world. */
export function toWorldPoint({ lat, lng }) {
  const latitude = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

function fromWorldPoint({ x, y }) {
  return {
    lat: Math.atan(Math.sinh((0.5 - clampValue(y, 0, 1)) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapDifference(x - 0.5) * 360,
  };
}

function getPaddedArea({ width, height, padding }) {
  return {
    width: Math.max(width - padding.left - padding.right, 1),
    height: Math.max(height - padding.top - padding.bottom, 1),
    center: { x: (width + padding.left - padding.right) / 2, y: (height + padding.top - padding.bottom) / 2 },
  };
}

/** Returns the conversions between coordinates and points (`{ x, y }` in dp from the frame's top left corner). */
export function createProjection(camera, frame) {
  const worldSize = getWorldSize(camera.zoom);
  const worldCenter = toWorldPoint(camera.center);
  const { center } = getPaddedArea(frame);

  return {
    zoom: camera.zoom,
    metersPerDp: (EQUATOR_LENGTH_M * Math.cos(camera.center.lat * RADIANS_PER_DEGREE)) / worldSize,
    toPoint(coordinate) {
      const { x, y } = toWorldPoint(coordinate);
      return {
        x: center.x + wrapDifference(x - worldCenter.x) * worldSize,
        y: center.y + (y - worldCenter.y) * worldSize,
      };
    },
    toCoordinate: ({ x, y }) =>
      fromWorldPoint({ x: worldCenter.x + (x - center.x) / worldSize, y: worldCenter.y + (y - center.y) / worldSize }),
    isVisible: ({ x, y }) => x >= 0 && x <= frame.width && y >= 0 && y <= frame.height,
  };
}

/** Returns the camera at which `bounds` fill the padded area of `frame`. `east` exceeds 180 across the antimeridian. */
export function fitCamera({ south, west, north, east }, frame) {
  const northWest = toWorldPoint({ lat: north, lng: west });
  const southEast = toWorldPoint({ lat: south, lng: east });
  const { width, height } = getPaddedArea(frame);
  const worldSize = Math.min(width / (southEast.x - northWest.x), height / (southEast.y - northWest.y));
  return {
    center: fromWorldPoint({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 }),
    zoom: clampZoom(Math.log2(worldSize / TILE_SIZE)),
  };
}
