import * as fc from 'fast-check';
import { buildSquare, simpleRingArbitrary } from '../../../test/shapes';
import { isInsideRing } from './containment';
import { findLabelPosition } from './labelPosition';

test('findLabelPosition is inside the boundary', () => {
  fc.assert(
    fc.property(simpleRingArbitrary, (boundary) => {
      expect(isInsideRing(findLabelPosition({ boundary, holes: [] }), boundary)).toBe(true);
    }),
  );
});

test('findLabelPosition is outside a hole at the center', () => {
  const hole = buildSquare({ x: 1, y: 1, size: 2 });
  expect(isInsideRing(findLabelPosition({ boundary: buildSquare(), holes: [hole] }), hole)).toBe(false);
});
