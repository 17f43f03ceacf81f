import { buildZone } from '../../../test/builders';
import { buildSquare } from '../../../test/shapes';
import { buildCandidates } from './candidates';

const PARCEL = { name: 'Field 1', boundary: buildSquare(), holes: [], properties: {} };

async function findExistingZoneName(zoneOverrides) {
  const [candidate] = await buildCandidates([PARCEL], [buildZone(zoneOverrides)]);
  return candidate.existingZoneName;
}

test.each([
  ['the same boundary', buildSquare().reverse()],
  ['a boundary traced 10 m off', buildSquare({ x: 0.1 })],
])('buildCandidates matches a parcel to a zone with %s', async (_, boundary) => {
  expect(await findExistingZoneName({ boundary })).toBe('North Block');
});

test.each([
  ['has its name on other land', { name: 'Field 1', boundary: buildSquare({ x: 9 }) }],
  ['is a part of it', { boundary: buildSquare({ size: 2 }) }],
  ['is a group of fields around it', { boundary: buildSquare({ size: 8 }) }],
  ['is archived', { boundary: buildSquare(), status: 'archived' }],
])('buildCandidates does not match a parcel to a zone that %s', async (_, zoneOverrides) => {
  expect(await findExistingZoneName(zoneOverrides)).toBeNull();
});
