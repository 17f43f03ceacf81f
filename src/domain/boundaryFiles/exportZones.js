import { calculateSignedArea, createLocalPlane } from '../geometry/localPlane';
import { removeControlCharacters } from './text';

/** Returns closed rings of `[lng, lat]`. Both formats require a counterclockwise boundary and clockwise holes. */
function buildPositionRings({ boundary, holes }) {
  const { projectVertex } = createLocalPlane(boundary[0]);
  return [boundary, ...holes].map((ring) => {
    const positions = [...ring, ring[0]].map(({ lat, lng }) => [lng, lat]);
    const isCounterclockwise = calculateSignedArea(ring.map(projectVertex)) > 0;
    const isBoundary = ring === boundary;
    return isCounterclockwise === isBoundary ? positions : positions.reverse();
  });
}

function buildProperties({ name, crop, areaHa, fieldLabels, notes, status }) {
  return { name, crop, areaHa, fieldLabels, notes, status };
}

export function buildGeoJson(zones) {
  const features = zones.map((zone) => ({
    type: 'Feature',
    properties: buildProperties(zone),
    geometry: { type: 'Polygon', coordinates: buildPositionRings(zone) },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

// XML parsers turn the line breaks in this set into "\n" unless they are escaped.
function escapeXml(text) {
  return removeControlCharacters(text).replace(
    /[&<>\r\u0085\u2028\u2029]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

function buildKmlRing(positions, ringIndex) {
  const tagName = ringIndex === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
  const coordinates = positions.map((position) => position.join(',')).join(' ');
  return `<${tagName}><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></${tagName}>`;
}

function buildPlacemark(zone) {
  const { name, ...data } = { ...buildProperties(zone), fieldLabels: zone.fieldLabels.join('\n') };
  const dataElements = Object.entries(data).map(
    ([key, value]) => `<Data name="${key}"><value>${escapeXml(`${value ?? ''}`)}</value></Data>`,
  );
  return `<Placemark>
<name>${escapeXml(name)}</name>
<visibility>${zone.status === 'archived' ? 0 : 1}</visibility>
<styleUrl>#zone</styleUrl>
<ExtendedData>${dataElements.join('')}</ExtendedData>
<Polygon>${buildPositionRings(zone).map(buildKmlRing).join('')}</Polygon>
</Placemark>`;
}

// Without a style, Google Earth fills a polygon with opaque white. KML orders a color as alpha, blue, green, red.
export function buildKml(zones, farmName) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>
<name>${escapeXml(farmName)}</name>
<Style id="zone"><LineStyle><width>2</width></LineStyle><PolyStyle><color>4050af4c</color></PolyStyle></Style>
${zones.map(buildPlacemark).join('\n')}
</Document>
</kml>
`;
}
