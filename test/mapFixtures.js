import { createProjection } from '../src/domain/mapProjection';

export const FRAME = { width: 900, height: 800, padding: { top: 0, right: 0, bottom: 0, left: 0 } };
export const CAMERA = { center: { lat: -19.6, lng: 147.4 }, zoom: 16 };
export const PROJECTION = createProjection(CAMERA, FRAME);

/** Returns the coordinate that PROJECTION draws at `[x, y]`. One dp is about 2.25 m. */
export const toCoordinate = ([x, y]) => PROJECTION.toCoordinate({ x, y });

export function listRectanglePoints(left, top, width, height = width) {
  return [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ];
}

export const buildScreenRectangle = (...dimensions) => listRectanglePoints(...dimensions).map(toCoordinate);

export function buildScreenCircle(vertexCount, radius) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return toCoordinate([450 + radius * Math.cos(angle), 400 + radius * Math.sin(angle)]);
  });
}
