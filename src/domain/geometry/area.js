import { Geodesic } from 'geographiclib-geodesic';
import { roundTo } from '../numbers';

export const SQUARE_METERS_PER_HECTARE = 10_000;

function measureRing(ring) {
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const { lat, lng } of ring) {
    polygon.AddPoint(lat, lng);
  }
  const { area, perimeter } = polygon.Compute(false, true);
  return { areaM2: Math.abs(area), perimeterM: perimeter };
}

/** Returns the area on the WGS84 ellipsoid, net of holes. */
export function calculateAreaM2(boundary, holes = []) {
  return holes.reduce((areaM2, hole) => areaM2 - measureRing(hole).areaM2, measureRing(boundary).areaM2);
}

/** Returns the area as a zone stores it: in hectares, rounded to 2 decimals. */
export function calculateAreaHa(boundary, holes = []) {
  return roundTo(calculateAreaM2(boundary, holes) / SQUARE_METERS_PER_HECTARE, 2);
}

export function calculatePerimeterM(ring) {
  return measureRing(ring).perimeterM;
}
