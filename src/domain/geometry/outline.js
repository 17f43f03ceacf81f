import { getBounds } from './bounds';
import { createLocalPlane } from './localPlane';

/**
 * Returns one SVG path for each shape, north up, all on one scale and centered in the box.
 * Holes are subpaths, so fill the paths with the `evenodd` rule.
 */
export function buildOutlinePaths(shapes, { width, height, padding = 0 }) {
  if (shapes.length === 0) {
    return [];
  }
  const { south, west, north, east } = getBounds(shapes.flatMap((shape) => shape.boundary));
  const plane = createLocalPlane({ lat: (south + north) / 2, lng: (west + east) / 2 });
  const [halfWidthM, halfHeightM] = plane.projectVertex({ lat: north, lng: east });
  const scale = Math.min((width / 2 - padding) / halfWidthM, (height / 2 - padding) / halfHeightM);

  const roundPixels = (pixels) => Math.round(pixels * 100) / 100;
  const formatPoint = ([x, y]) => `${roundPixels(width / 2 + x * scale)} ${roundPixels(height / 2 - y * scale)}`;
  const formatRing = (points) => `M${points.map(formatPoint).join('L')}Z`;
  return shapes.map((shape) => plane.projectShape(shape).map(formatRing).join(''));
}
