import { calculateAreaHa } from '../geometry/area';
import { areBoundsOverlapping, getBounds } from '../geometry/bounds';
import { calculateSharedFraction } from '../geometry/sharedFraction';
import { readZoneDetails } from './attributes';
import { mapWithProgress } from './mapWithProgress';

// Low enough to match a field that was traced by hand with its surveyed boundary.
const MIN_MATCHING_FRACTION = 0.9;

function isSameLand(first, second) {
  return (
    calculateSharedFraction(first, [second]) >= MIN_MATCHING_FRACTION &&
    calculateSharedFraction(second, [first]) >= MIN_MATCHING_FRACTION
  );
}

/**
 * Adds to each parcel an `id` that counts from 1, its area, the details that its attributes hold, and
 * `existingZoneName`: the name of a zone of the same status on the same land, or null.
 */
export function buildCandidates(parcels, zones, { onProgress } = {}) {
  const zoneBounds = zones.map((zone) => getBounds(zone.boundary));

  const buildCandidate = (parcel, parcelIndex) => {
    const details = readZoneDetails(parcel.properties);
    const bounds = getBounds(parcel.boundary);
    const existingZone = zones.find(
      (zone, index) =>
        zone.status === details.status && areBoundsOverlapping(bounds, zoneBounds[index]) && isSameLand(parcel, zone),
    );
    return {
      ...parcel,
      ...details,
      id: parcelIndex + 1,
      areaHa: calculateAreaHa(parcel.boundary, parcel.holes),
      existingZoneName: existingZone?.name ?? null,
    };
  };
  return mapWithProgress(parcels, buildCandidate, onProgress);
}
