import { PALETTE } from '../../constants/palette';
import { getRings } from '../../domain/geometry/ring';
import { findCrossingEdges } from '../../domain/geometry/selfIntersection';
import { isCompleteRing } from './shapeEdits';

const STROKE_WIDTH = 3;
const CROSSING_WIDTH = 5;

const VALID_STYLE = { fillColor: PALETTE.editedFill, strokeColor: PALETTE.editedBoundary };
const INVALID_STYLE = { fillColor: PALETTE.invalidFill, strokeColor: PALETTE.invalidBoundary };

function buildPolygons({ boundary, holes }, error) {
  const createPolygon = (id, ring, style) => ({ id, boundary: ring, holes: [], strokeWidth: STROKE_WIDTH, ...style });
  // Google Maps may not fill a polygon whose hole is invalid, so that hole is drawn as a polygon of its own.
  const invalidHole = holes[error?.holeIndex] ?? [];
  const polygons = [
    createPolygon('edited', boundary, {
      ...VALID_STYLE,
      ...(error?.code === 'selfIntersection' && { fillColor: PALETTE.invalidFill }),
      holes: holes.filter((hole) => isCompleteRing(hole) && hole !== invalidHole),
      zIndex: 10,
    }),
    createPolygon('invalid-hole', invalidHole, { ...INVALID_STYLE, zIndex: 11 }),
  ];
  return polygons.filter((polygon) => isCompleteRing(polygon.boundary));
}

function buildFirstEdgeLines(shape) {
  return getRings(shape)
    .filter((ring) => ring.length === 2)
    .map((vertices, index) => ({ id: `edge-${index}`, vertices, color: PALETTE.editedBoundary, width: STROKE_WIDTH }));
}

function buildCrossingLines({ boundary }) {
  return findCrossingEdges(boundary).map((index) => ({
    id: `crossing-${index}`,
    vertices: [boundary[index], boundary[(index + 1) % boundary.length]],
    color: PALETTE.invalidBoundary,
    width: CROSSING_WIDTH,
  }));
}

/** Returns the MapView `polygons` and `lines` that draw the edited `shape` and its validation `error`. */
export function buildShapeLayers(shape, error) {
  const crossingLines = error?.code === 'selfIntersection' ? buildCrossingLines(shape) : [];
  return { polygons: buildPolygons(shape, error), lines: [...buildFirstEdgeLines(shape), ...crossingLines] };
}
