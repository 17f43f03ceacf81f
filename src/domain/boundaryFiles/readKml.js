import { convertErrors } from './BoundaryFileError';
import { loadToGeoJson, loadXmldom } from './libraries';
import { decodeText } from './text';

// ArcGIS and others use these prefixes without declaring them.
const COMMON_NAMESPACES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

const STYLE_PROPERTY_PATTERN = /^(styleUrl|visibility|stroke|fill|icon|(stroke|fill|icon|label)-.+)$/;
const EMPTY_POLYGON = { type: 'Polygon', coordinates: [] };

// togeojson matches only unprefixed tag names.
function removeKmlPrefix(xml) {
  const prefix = /<(\w+):kml\b/.exec(xml)?.[1];
  return prefix ? xml.replace(new RegExp(`(</?)${prefix}:`, 'g'), '$1') : xml;
}

function parseXml(xml) {
  const { DOMParser } = loadXmldom();
  // A fatal error still throws. Google Earth tolerates the others, such as an unescaped ampersand.
  const parser = new DOMParser({ xmlns: COMMON_NAMESPACES, locator: false, onError: () => {} });
  return convertErrors('damagedFile', () => parser.parseFromString(xml, 'text/xml'));
}

// togeojson splits tuples at any white space, so it would drop "146.1, -34.5".
function removeSpacesAroundCommas(xmlDocument) {
  for (const element of Array.from(xmlDocument.getElementsByTagName('coordinates'))) {
    element.textContent = element.textContent.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  }
}

function removeStyleProperties(properties) {
  return Object.fromEntries(Object.entries(properties).filter(([key]) => !STYLE_PROPERTY_PATTERN.test(key)));
}

/** @returns {import('./listPolygons').Layer} */
export function readKml(bytes) {
  const xmlDocument = parseXml(removeKmlPrefix(decodeText(bytes).trim()));
  removeSpacesAroundCommas(xmlDocument);

  // togeojson lists the placemarks first. The frames of image overlays and network links follow, and are not fields.
  const allFeatures = loadToGeoJson().kml(xmlDocument).features;
  const features = Array.from(xmlDocument.getElementsByTagName('Placemark'), (placemark, index) => {
    const { geometry, properties } = allFeatures[index];
    // togeojson drops a polygon of under 3 vertices, which must be reported as skipped.
    const isDroppedPolygon = !geometry && placemark.getElementsByTagName('Polygon').length > 0;
    return { geometry: isDroppedPolygon ? EMPTY_POLYGON : geometry, properties: removeStyleProperties(properties) };
  });
  return { features, crsDefinition: null };
}
