import { buildScreenRectangle, PROJECTION } from '../../../test/mapFixtures';
import { isInsideRing } from '../../domain/geometry/containment';
import { layOutLabels } from './labelLayout';

const FONT_SIZE = 14;

const buildNamedZone = (name, ...dimensions) => ({ name, boundary: buildScreenRectangle(...dimensions), holes: [] });
const listLabelTexts = (...zones) => layOutLabels(zones, PROJECTION, FONT_SIZE).map((label) => label.text);

test('keeps a name that fits on one line', () => {
  expect(listLabelTexts(buildNamedZone('North Block', 100, 100, 200))).toEqual(['North Block']);
});

test('breaks a name that fits only on two lines', () => {
  expect(listLabelTexts(buildNamedZone('Old House Paddock', 100, 100, 90))).toEqual(['Old House\nPaddock']);
});

test('uses a smaller font for a name that would not fit', () => {
  const [label] = layOutLabels([buildNamedZone('Homestead', 100, 100, 65)], PROJECTION, FONT_SIZE);
  expect(label).toMatchObject({ text: 'Homestead', fontSize: 10 });
});

test('cuts a long name that fits in no font', () => {
  const zone = buildNamedZone('Old House Paddock behind the machinery shed', 100, 100, 90);
  expect(listLabelTexts(zone)).toEqual(['Old House\nPaddo…']);
});

test('breaks a name whose single line collides with an earlier label', () => {
  const zones = [buildNamedZone('Inner', 225, 160, 80), buildNamedZone('Outer Block', 100, 100, 200)];
  expect(listLabelTexts(...zones)).toEqual(['Inner', 'Outer\nBlock']);
});

test.each([
  ['narrow', [100, 100, 30, 300]],
  ['low', [100, 100, 300, 10]],
])('hides the name of a zone that is too %s', (_, dimensions) => {
  expect(listLabelTexts(buildNamedZone('North Block', ...dimensions))).toEqual([]);
});

test('hides the name of a zone outside the frame', () => {
  expect(listLabelTexts(buildNamedZone('North Block', 1000, 100, 200))).toEqual([]);
});

test('hides the later of two labels that collide', () => {
  const zones = [buildNamedZone('Inner', 150, 150, 100), buildNamedZone('Outer', 100, 100, 200)];
  expect(listLabelTexts(...zones)).toEqual(['Inner']);
});

test('places a label outside a hole', () => {
  const hole = buildScreenRectangle(300, 300, 100);
  const [label] = layOutLabels([{ ...buildNamedZone('Dam', 100, 100, 500), holes: [hole] }], PROJECTION, FONT_SIZE);
  expect(isInsideRing(label.coordinate, hole)).toBe(false);
});
