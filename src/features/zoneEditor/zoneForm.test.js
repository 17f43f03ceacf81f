import { buildZone } from '../../../test/builders';
import { buildShapeFields, createFormValues, parseFormValues, validateFormValues } from './zoneForm';

const buildValues = (values) => ({ ...createFormValues({ name: 'South Block' }), ...values });

test.each([
  [' north  block', 'North Block'],
  ['NORTH BLOCK', 'North Block'],
  ['ÉTANG', 'étang'],
])('validateFormValues rejects "%s" when "%s" exists', (name, existingName) => {
  const errors = validateFormValues(buildValues({ name }), [buildZone({ name: existingName })]);
  expect(errors).toEqual({ name: { code: 'nameTaken', name: existingName } });
});

describe('parseFormValues', () => {
  test('stores a blank crop as null', () => {
    expect(parseFormValues(buildValues({ crop: '  ' })).crop).toBeNull();
  });

  test('keeps field labels that were typed but not added', () => {
    const values = buildValues({ fieldLabels: ['7A'], newFieldLabels: '7B, 7C,' });
    expect(parseFormValues(values).fieldLabels).toEqual(['7A', '7B', '7C']);
  });

  test('drops a duplicate field label', () => {
    expect(parseFormValues(buildValues({ fieldLabels: ['7A'], newFieldLabels: '7a' })).fieldLabels).toEqual(['7A']);
  });
});

test('buildShapeFields drops a vertex that was snapped onto the previous one', () => {
  const { boundary } = buildZone();
  const fields = buildShapeFields({ boundary: [boundary[0], ...boundary], holes: [] });
  expect(fields).toEqual({ boundary, holes: [], areaHa: 10 });
});
