import { getBounds } from '../../domain/geometry/bounds';
import { isInsideRing } from '../../domain/geometry/containment';
import { findLabelPosition } from '../../domain/geometry/labelPosition';

export const LABEL_PADDING = { x: 8, y: 4 };
export const LABEL_LINE_HEIGHT = 1.3;

// The mean advance of a character of Inter SemiBold, as a fraction of the font size.
const CHARACTER_WIDTH = 0.56;
// Each label is a native marker with its own bitmap.
const MAX_LABEL_COUNT = 150;

function cacheByZone(calculate) {
  const cache = new WeakMap();
  return (zone) => {
    if (!cache.has(zone)) {
      cache.set(zone, calculate(zone));
    }
    return cache.get(zone);
  };
}

const getZoneBounds = cacheByZone((zone) => getBounds(zone.boundary));
const getLabelPosition = cacheByZone(findLabelPosition);

/** Returns the ways to set `name`, as arrays of lines: on one line, then broken at the space nearest its middle. */
function listLineBreaks(name) {
  const getImbalance = (index) => Math.abs(index - name.length / 2);
  const [breakIndex] = [...name.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((first, second) => getImbalance(first) - getImbalance(second));
  return breakIndex ? [[name], [name.slice(0, breakIndex), name.slice(breakIndex + 1)]] : [[name]];
}

function measureLines(lines, fontSize) {
  return {
    text: lines.join('\n'),
    width: Math.max(...lines.map((line) => line.length)) * CHARACTER_WIDTH * fontSize + 2 * LABEL_PADDING.x,
    height: lines.length * LABEL_LINE_HEIGHT * fontSize + 2 * LABEL_PADDING.y,
  };
}

function isInsideZone({ x, y }, { width, height }, zone, projection) {
  const edgePoints = [
    { x: x - width / 2, y },
    { x: x + width / 2, y },
    { x, y: y - height / 2 },
    { x, y: y + height / 2 },
  ];
  return edgePoints.every((point) => isInsideRing(projection.toCoordinate(point), zone.boundary));
}

function fitLabel(zone, projection, fontSize) {
  // The bounds rule out most zones of a large farm before the costly search for a position.
  const { north, west, east } = getZoneBounds(zone);
  const zoneWidth = projection.toPoint({ lat: north, lng: east }).x - projection.toPoint({ lat: north, lng: west }).x;
  const labelBoxes = listLineBreaks(zone.name)
    .map((lines) => measureLines(lines, fontSize))
    .filter(({ text, width }) => text !== '' && width < zoneWidth);
  if (labelBoxes.length === 0) {
    return null;
  }
  const coordinate = getLabelPosition(zone);
  const point = projection.toPoint(coordinate);
  const labelBox = projection.isVisible(point) && labelBoxes.find((box) => isInsideZone(point, box, zone, projection));
  return labelBox ? { zone, coordinate, ...point, ...labelBox } : null;
}

function areLabelsColliding(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/**
 * Returns `{ zone, coordinate, text }` for each visible zone whose name fits inside it.
 * Of two labels that collide, the earlier zone's is kept.
 */
export function layOutLabels(zones, projection, fontSize) {
  const labels = [];
  for (const zone of zones) {
    const label = labels.length < MAX_LABEL_COUNT && fitLabel(zone, projection, fontSize);
    if (label && !labels.some((other) => areLabelsColliding(label, other))) {
      labels.push(label);
    }
  }
  return labels;
}
