import { getBounds } from '../../domain/geometry/bounds';
import { isInsideRing } from '../../domain/geometry/containment';
import { findLabelPosition } from '../../domain/geometry/labelPosition';

// In multiples of the font size. `characterWidth` is the mean advance of Inter SemiBold.
export const LABEL_METRICS = { paddingX: 0.5, paddingY: 0.25, lineHeight: 1.3, characterWidth: 0.56 };

const FONT_SIZES = [14, 12, 10];
const SHORT_NAME_LENGTH = 16;
const MIN_LABELED_ZONE_WIDTH = 28;
// Each label is a native marker with its own bitmap.
const MAX_LABEL_COUNT = 150;

/** Caches `calculate(zone)` for as long as the zone's rings keep their identity. */
function cacheByShape(calculate) {
  const cache = new WeakMap();
  return (zone) => {
    if (cache.get(zone.boundary)?.holes !== zone.holes) {
      cache.set(zone.boundary, { holes: zone.holes, value: calculate(zone) });
    }
    return cache.get(zone.boundary).value;
  };
}

const getZoneBounds = cacheByShape((zone) => getBounds(zone.boundary));
const getLabelPosition = cacheByShape(findLabelPosition);

/** Returns the ways to set `text`, as arrays of lines: on one line, then broken at the space nearest its middle. */
function listLineBreaks(text) {
  const getImbalance = (index) => Math.abs(index - text.length / 2);
  const [breakIndex] = [...text.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((first, second) => getImbalance(first) - getImbalance(second));
  return breakIndex ? [[text], [text.slice(0, breakIndex), text.slice(breakIndex + 1)]] : [[text]];
}

function measureLines(lines, fontSize) {
  const { paddingX, paddingY, lineHeight, characterWidth } = LABEL_METRICS;
  return {
    text: lines.join('\n'),
    fontSize,
    width: (Math.max(...lines.map((line) => line.length)) * characterWidth + 2 * paddingX) * fontSize,
    height: (lines.length * lineHeight + 2 * paddingY) * fontSize,
  };
}

/** Returns the boxes that can show `name`, the most legible first. The last ones cut a long name short. */
function listLabelBoxes(name, maxFontSize) {
  const characters = [...name];
  const shortName = `${characters
    .slice(0, SHORT_NAME_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
  const fontSizes = FONT_SIZES.filter((fontSize) => fontSize <= maxFontSize);
  return (characters.length > SHORT_NAME_LENGTH ? [name, shortName] : [name]).flatMap((text) =>
    fontSizes.flatMap((fontSize) => listLineBreaks(text).map((lines) => measureLines(lines, fontSize))),
  );
}

function isInsideZone({ x, y, width, height, zone }, projection) {
  const edgePoints = [
    { x: x - width / 2, y },
    { x: x + width / 2, y },
    { x, y: y - height / 2 },
    { x, y: y + height / 2 },
  ];
  return edgePoints.every((point) => isInsideRing(projection.toCoordinate(point), zone.boundary));
}

/** Returns the width of the zone's bounds in dp, or 0 when they lie outside the frame. */
function measureVisibleWidth(zone, projection) {
  const { north, west, south, east } = getZoneBounds(zone);
  const { x: left, y: top } = projection.toPoint({ lat: north, lng: west });
  const { x: right, y: bottom } = projection.toPoint({ lat: south, lng: east });
  const isInFrame = right >= 0 && bottom >= 0 && projection.isVisible({ x: Math.max(left, 0), y: Math.max(top, 0) });
  return isInFrame ? right - left : 0;
}

function areLabelsColliding(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function findLabel(zone, projection, maxFontSize, otherLabels) {
  // The width rules out most zones of a large farm before the costly search for a position.
  const zoneWidth = measureVisibleWidth(zone, projection);
  if (zoneWidth < MIN_LABELED_ZONE_WIDTH) {
    return undefined;
  }
  const coordinate = getLabelPosition(zone);
  const point = projection.toPoint(coordinate);
  return listLabelBoxes(zone.name, maxFontSize)
    .filter((box) => box.width < zoneWidth)
    .map((box) => ({ zone, coordinate, ...point, ...box }))
    .find((label) => isInsideZone(label, projection) && !otherLabels.some((other) => areLabelsColliding(label, other)));
}

/**
 * Returns `{ zone, coordinate, text, fontSize }` for each visible zone whose name fits inside it, clear of the labels
 * of earlier zones.
 */
export function layOutLabels(zones, projection, maxFontSize) {
  const labels = [];
  for (const zone of zones) {
    const label = labels.length < MAX_LABEL_COUNT && findLabel(zone, projection, maxFontSize, labels);
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}
