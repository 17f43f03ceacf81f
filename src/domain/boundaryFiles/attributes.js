import { MAX_FIELD_LABEL_COUNT, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { normalizeName } from '../names';
import { removeControlCharacters } from './text';

// In order of preference. A shapefile cuts attribute names at 10 characters, as in "PADDOCK_NA".
const NAME_ATTRIBUTE_PATTERNS = [
  /^(name|nombre)$/i,
  /^(zone|field|paddock|block|parcel|pivot)[ _-]?na(me?)?$/i,
  /^(field|paddock|block|parcel|pivot|zone|parcela|lote|potrero|label|title)$/i,
];
const CROP_ATTRIBUTE_PATTERNS = [/^(crop|cultivo)$/i, /^(main[ _-]?crop|crop[ _:-]?(name|type))$/i];

const HTML_TAG_PATTERN = /<\/?[a-z]/i;

const truncateText = (text, maxLength) => [...text].slice(0, maxLength).join('');

function formatValue(value) {
  return typeof value === 'string' || Number.isFinite(value) ? normalizeName(removeControlCharacters(`${value}`)) : '';
}

const formatLabel = (value) => truncateText(formatValue(value), MAX_NAME_LENGTH).trimEnd();

/** Returns a text or number attribute as one line of text, and '' for any other. `attribute` may be null. */
export function getAttributeText(properties, attribute) {
  return attribute === null ? '' : formatValue(properties[attribute]);
}

/** Returns `{ attribute, sampleValue }` for each attribute that holds text or a number in at least one parcel. */
export function listAttributes(parcels) {
  const sampleValues = new Map();
  for (const { properties } of parcels) {
    for (const attribute of Object.keys(properties)) {
      sampleValues.set(attribute, sampleValues.get(attribute) || getAttributeText(properties, attribute));
    }
  }
  return [...sampleValues]
    .map(([attribute, value]) => ({ attribute, sampleValue: formatLabel(value) }))
    .filter(({ sampleValue }) => sampleValue !== '');
}

function findAttribute(attributes, patterns) {
  const matches = patterns.flatMap((pattern) => attributes.filter((attribute) => pattern.test(attribute.trim())));
  return matches[0] ?? null;
}

export const findNameAttribute = (attributes) => findAttribute(attributes, NAME_ATTRIBUTE_PATTERNS);
export const findCropAttribute = (attributes) => findAttribute(attributes, CROP_ATTRIBUTE_PATTERNS);

/** Returns the value of the attribute that most likely holds the name, or null. */
export function readName(properties) {
  const filledAttributes = Object.keys(properties).filter((attribute) => (properties[attribute] ?? '') !== '');
  return getAttributeText(properties, findNameAttribute(filledAttributes)) || null;
}

export function readCrop(properties, cropAttribute) {
  return formatLabel(getAttributeText(properties, cropAttribute)) || null;
}

// GeoJSON holds the labels as an array, and KML as one label a line.
function readFieldLabels({ fieldLabels }) {
  const values = typeof fieldLabels === 'string' ? fieldLabels.split('\n') : fieldLabels;
  return Array.isArray(values) ? values.map(formatLabel).filter(Boolean).slice(0, MAX_FIELD_LABEL_COUNT) : [];
}

// A description in HTML is a generated attribute table, not a user's note.
function readNotes({ notes, description }) {
  const plainDescription = HTML_TAG_PATTERN.test(description) ? null : description;
  const text = [notes, plainDescription].find((value) => typeof value === 'string') ?? '';
  return truncateText(removeControlCharacters(text), MAX_NOTES_LENGTH);
}

/** Returns the zone fields that an export writes besides the name and the crop, cut to their limits. */
export function readZoneDetails(properties) {
  return {
    fieldLabels: readFieldLabels(properties),
    notes: readNotes(properties),
    status: properties.status === 'archived' ? 'archived' : 'active',
  };
}
