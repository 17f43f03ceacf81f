import { Geodesic } from 'geographiclib-geodesic';

const MAX_AREA_ERROR = 0.001;

// A chord over θ radians omits less than θ² / 6 of its sector. This gives 4.44°, or 82 vertices for a full circle.
const MAX_STEP_DEGREES = (Math.sqrt(6 * MAX_AREA_ERROR) * 180) / Math.PI;

/** Returns the vertex `distanceM` from `origin` along `bearing`, in degrees clockwise from north. */
export function findDestination(origin, bearing, distanceM) {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(origin.lat, origin.lng, bearing, distanceM);
  return { lat: lat2, lng: lon2 };
}

export function calculateDistanceM(start, end) {
  return Geodesic.WGS84.Inverse(start.lat, start.lng, end.lat, end.lng).s12;
}

function calculateSweepDegrees(startBearing, endBearing) {
  if (startBearing === null || endBearing === null) {
    return 360;
  }
  const sweepDegrees = (endBearing - startBearing) % 360;
  return sweepDegrees > 0 ? sweepDegrees : sweepDegrees + 360;
}

/**
 * Returns the ring of a center pivot, with the fewest vertices on its circle that keep the area within 0.1%.
 * With two different bearings it is the sector clockwise from `startBearing` to `endBearing`.
 */
export function buildPivotRing({ center, radiusM, startBearing = null, endBearing = null }) {
  const sweepDegrees = calculateSweepDegrees(startBearing, endBearing);
  const stepCount = Math.ceil(sweepDegrees / MAX_STEP_DEGREES);
  const arc = Array.from({ length: stepCount + 1 }, (_, index) =>
    findDestination(center, (startBearing ?? 0) + (sweepDegrees * index) / stepCount, radiusM),
  );
  return sweepDegrees === 360 ? arc.slice(0, -1) : [{ lat: center.lat, lng: center.lng }, ...arc];
}
