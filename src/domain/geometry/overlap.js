import { MIN_VERTEX_COUNT } from '../limits';
import { roundTo } from '../numbers';
import { areBoundsOverlapping, getBounds } from './bounds';
import { estimateAreaM2 } from './localPlane';
import { calculateSharedFraction } from './sharedFraction';

const MAX_SHARED_FRACTION = 0.01;

function areShapesOverlapping(first, second) {
  const [smaller, larger] = estimateAreaM2(first) < estimateAreaM2(second) ? [first, second] : [second, first];
  return calculateSharedFraction(smaller, [larger]) > MAX_SHARED_FRACTION;
}

/** Pairs each zone with the zones before it whose bounds overlap its own. */
function findEarlierNeighbors(zones) {
  const bounds = zones.map((zone) => getBounds(zone.boundary));
  return zones.map((zone, index) => ({
    zone,
    neighbors: zones.slice(0, index).filter((_, otherIndex) => areBoundsOverlapping(bounds[index], bounds[otherIndex])),
  }));
}

/** Returns the zones that share with `shape` more than 1% of the smaller one's area. */
export function findOverlappingZones(shape, zones) {
  if (shape.boundary.length < MIN_VERTEX_COUNT) {
    return [];
  }
  const bounds = getBounds(shape.boundary);
  return zones.filter(
    (zone) => areBoundsOverlapping(bounds, getBounds(zone.boundary)) && areShapesOverlapping(shape, zone),
  );
}

export function hasOverlappingZones(zones) {
  return findEarlierNeighbors(zones).some(({ zone, neighbors }) =>
    neighbors.some((neighbor) => areShapesOverlapping(zone, neighbor)),
  );
}

/** Returns the sum of the zones' stored `areaHa` with shared land counted once, rounded to 2 decimals. */
export function calculateUnionAreaHa(zones) {
  const largestFirst = [...zones].sort((first, second) => second.areaHa - first.areaHa);
  const unionAreaHa = findEarlierNeighbors(largestFirst).reduce(
    (sum, { zone, neighbors }) => sum + zone.areaHa * (1 - calculateSharedFraction(zone, neighbors)),
    0,
  );
  return roundTo(unionAreaHa, 2);
}
