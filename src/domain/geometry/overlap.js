import polygonClipping from 'polygon-clipping';
import { MIN_VERTEX_COUNT } from '../limits';
import { areBoundsOverlapping, getBounds } from './bounds';
import { calculatePlanarArea, createLocalPlane } from './localPlane';

const MAX_SHARED_FRACTION = 0.01;

/** Projects `shapes` to whole millimeters, which keeps polygon-clipping stable where neighbors share an edge. */
function projectShapes(shapes) {
  const { projectShape } = createLocalPlane(shapes[0].boundary[0]);
  const roundPoint = ([x, y]) => [Math.round(x * 1000), Math.round(y * 1000)];
  return shapes.map((shape) => projectShape(shape).map((ring) => ring.map(roundPoint)));
}

function sumAreas(polygons) {
  return polygons.reduce((area, polygon) => area + calculatePlanarArea(polygon), 0);
}

function areShapesOverlapping(firstShape, secondShape) {
  const [first, second] = projectShapes([firstShape, secondShape]);
  const smallerArea = Math.min(calculatePlanarArea(first), calculatePlanarArea(second));
  return sumAreas(polygonClipping.intersection(first, second)) > MAX_SHARED_FRACTION * smallerArea;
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
  let unionAreaHa = 0;
  for (const { zone, neighbors } of findEarlierNeighbors(largestFirst)) {
    const [polygon, ...neighborPolygons] = projectShapes([zone, ...neighbors]);
    const unsharedArea = sumAreas(polygonClipping.difference(polygon, ...neighborPolygons));
    unionAreaHa += (zone.areaHa * unsharedArea) / calculatePlanarArea(polygon);
  }
  return Math.round(unionAreaHa * 100) / 100;
}
