import { isInsidePlanarRing } from '../geometry/containment';
import { calculateSignedArea } from '../geometry/localPlane';

function measureRing(points) {
  const getRange = (axis) => ({
    min: points.reduce((min, point) => Math.min(min, point[axis]), Infinity),
    max: points.reduce((max, point) => Math.max(max, point[axis]), -Infinity),
  });
  return { points, area: Math.abs(calculateSignedArea(points)), xRange: getRange(0), yRange: getRange(1) };
}

const isWithinRange = (range, outerRange) => range.min >= outerRange.min && range.max <= outerRange.max;

function isNestedIn({ points, xRange, yRange }, outerRing) {
  if (!isWithinRange(xRange, outerRing.xRange) || !isWithinRange(yRange, outerRing.yRange)) {
    return false;
  }
  // A ring may touch another at one point, where the result is unspecified, so two of three points decide.
  const samplePoints = [0, 1, 2].map((index) => points[Math.floor((index * (points.length - 1)) / 3)]);
  return samplePoints.filter((point) => isInsidePlanarRing(point, outerRing.points)).length >= 2;
}

/** Groups rings of `[x, y]` into polygons, each a boundary and its holes, whatever their order and direction. */
export function groupRings(rings) {
  const polygons = [];
  for (const ring of rings.map(measureRing).sort((first, second) => second.area - first.area)) {
    const enclosingPolygon = polygons.find(
      ({ boundary, holes }) => isNestedIn(ring, boundary) && !holes.some((hole) => isNestedIn(ring, hole)),
    );
    if (enclosingPolygon) {
      enclosingPolygon.holes.push(ring);
    } else {
      polygons.push({ boundary: ring, holes: [] });
    }
  }
  return polygons.map(({ boundary, holes }) => [boundary, ...holes].map((ring) => ring.points));
}
