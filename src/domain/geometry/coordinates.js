import { isValidVertex } from './ring';

const LINK_NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const LINK_PAIR = `${LINK_NUMBER}(?:,|%2C|~|%7E)(?:\\+|%20| )*${LINK_NUMBER}`;

// Patterns for a dropped pin precede those for the center of the view.
const LINK_PATTERNS = [
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${LINK_PAIR}`,
  `[?&]mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `/(?:place|search)/${LINK_PAIR}`,
  `(?:@|geo:|[?&](?:ll|cp|center)=)${LINK_PAIR}`,
  `#map=[\\d.]+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map((source) => new RegExp(source, 'i'));

const AXIS_LABEL_PATTERN = /\b(LAT(ITUDE?)?|LON(G|GITUDE?)?|LNG)\b\.?/g;
const PUNCTUATION_PATTERN = /^[\s\u200b-\u200f,;:=/()[\]{}°'"′″‘’“”´]*$/;

// "O" is the Spanish abbreviation of west.
const HEMISPHERES = {
  N: { axis: 'lat', sign: 1 },
  S: { axis: 'lat', sign: -1 },
  E: { axis: 'lng', sign: 1 },
  W: { axis: 'lng', sign: -1 },
  O: { axis: 'lng', sign: -1 },
};

const isHemisphere = (token) => token in HEMISPHERES;

function parseLink(link) {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** Returns the numbers and hemisphere letters of `text`, or no tokens if it holds anything else but punctuation. */
function splitTokens(text) {
  const decimalSeparator = text.includes('.') ? '\\.' : ',';
  const tokenPattern = new RegExp(`[+-]?\\d+(?:${decimalSeparator}\\d+)?°?|[NSEWO]`, 'g');
  return PUNCTUATION_PATTERN.test(text.replace(tokenPattern, '')) ? (text.match(tokenPattern) ?? []) : [];
}

function findSecondAngleIndex(tokens) {
  const findLaterIndex = (predicate) => tokens.findIndex((token, index) => index > 0 && predicate(token));
  if (tokens.some(isHemisphere)) {
    return findLaterIndex(isHemisphere) + (isHemisphere(tokens[0]) ? 0 : 1);
  }
  const degreesIndex = findLaterIndex((token) => token.endsWith('°'));
  return degreesIndex === -1 ? tokens.length / 2 : degreesIndex;
}

/** Parses degrees, optional minutes and seconds, and an optional hemisphere into `{ lat }` or `{ lng }`. */
function parseAngle(tokens, defaultAxis) {
  const hemispheres = tokens.filter(isHemisphere);
  const numberTokens = tokens.filter((token) => !isHemisphere(token));
  const values = numberTokens.map((token) => Number(token.replace(',', '.').replace('°', '')));
  const isWellFormed =
    hemispheres.length <= 1 &&
    values.length >= 1 &&
    values.length <= 3 &&
    values.slice(0, -1).every(Number.isInteger) &&
    values.slice(1).every((value) => value >= 0 && value < 60);
  if (!isWellFormed) {
    return null;
  }
  const [degrees, minutes = 0, seconds = 0] = values;
  const { axis, sign } = HEMISPHERES[hemispheres[0]] ?? { axis: defaultAxis, sign: 1 };
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return { [axis]: numberTokens[0].startsWith('-') ? -magnitude : sign * magnitude };
}

function parseAnglePair(text) {
  const normalizedText = text.replace(/[−–]/g, '-').replace(/[º˚]/g, '°').toUpperCase();
  const [firstLabel = 'LAT'] = normalizedText.match(AXIS_LABEL_PATTERN) ?? [];
  const [firstAxis, secondAxis] = firstLabel.startsWith('LAT') ? ['lat', 'lng'] : ['lng', 'lat'];
  const tokens = splitTokens(normalizedText.replace(AXIS_LABEL_PATTERN, ' '));
  const splitIndex = findSecondAngleIndex(tokens);
  if (!Number.isInteger(splitIndex)) {
    return null;
  }
  return { ...parseAngle(tokens.slice(0, splitIndex), firstAxis), ...parseAngle(tokens.slice(splitIndex), secondAxis) };
}

/**
 * Parses a pasted position into `{ lat, lng }`, or returns null. It takes decimal degrees with a point or a comma,
 * degrees with minutes and seconds, and map links. Latitude is first unless hemispheres or labels say otherwise.
 */
export function parseCoordinates(text) {
  const vertex = parseLink(text) ?? parseAnglePair(text);
  return vertex && isValidVertex(vertex) ? { lat: vertex.lat, lng: vertex.lng } : null;
}
