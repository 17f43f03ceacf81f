import { buildShape, buildSquare } from '../../../test/shapes';
import { buildOutlinePaths } from './outline';

const origin = { lat: 0, lng: 30 };

test('buildOutlinePaths centers a shape inside the padding, north up', () => {
  const paths = buildOutlinePaths([buildShape(buildSquare({ origin }))], { width: 60, height: 40, padding: 4 });
  expect(paths).toEqual(['M14 36L46 36L46 4L14 4Z']);
});

test('buildOutlinePaths draws several shapes on one scale', () => {
  const shapes = [buildShape(buildSquare({ origin })), buildShape(buildSquare({ x: 4, size: 2, origin }))];
  expect(buildOutlinePaths(shapes, { width: 60, height: 40 })[1]).toBe('M40 40L60 40L60 20L40 20Z');
});

test('buildOutlinePaths draws a hole as a subpath', () => {
  const shape = buildShape(buildSquare({ origin }), [buildSquare({ x: 1, y: 1, size: 2, origin })]);
  expect(buildOutlinePaths([shape], { width: 40, height: 40 })[0]).toContain('ZM10 30L30 30L30 10L10 10Z');
});

test('buildOutlinePaths draws a degree of longitude at half length on latitude 60', () => {
  const shape = buildShape(buildSquare({ origin: { lat: 60, lng: 20 } }));
  expect(buildOutlinePaths([shape], { width: 40, height: 40 })).toEqual(['M10 40L30 40L30 0L10 0Z']);
});
