import { getBounds } from './bounds';
import { createLocalPlane } from './localPlane';
import { getRings } from './ring';

const roundPixels = (pixels) => Math.round(pixels * 100) / 100;

/** Returns a function that maps a vertex to `[x, y]`, so that `shapes` are north up and centered in the box. */
export function createOutlineProjection(shapes, { width, height, padding = 0 }) {
  const { south, west, north, east } = getBounds(shapes.flatMap((shape) => shape.boundary));
  const plane = createLocalPlane({ lat: (south + north) / 2, lng: (west + east) / 2 });
  const [halfWidthM, halfHeightM] = plane.projectVertex({ lat: north, lng: east });
  const scale = Math.min((width / 2 - padding) / halfWidthM, (height / 2 - padding) / halfHeightM);
  return (vertex) => {
    const [x, y] = plane.projectVertex(vertex);
    return [roundPixels(width / 2 + x * scale), roundPixels(height / 2 - y * scale)];
  };
}

/**
 * Returns one SVG path for each shape, north up, all on one scale and centered in the box.
 * Holes are subpaths, so fill the paths with the `evenodd` rule.
 */
export function buildOutlinePaths(shapes, box) {
  if (shapes.length === 0) {
    return [];
  }
  const projectVertex = createOutlineProjection(shapes, box);
  const formatRing = (ring) => `M${ring.map((vertex) => projectVertex(vertex).join(' ')).join('L')}Z`;
  return shapes.map((shape) => getRings(shape).map(formatRing).join(''));
}
