import { getZonePumpId } from './zonePumpId';

test("getZonePumpId equals Python's uuid5 of the pump id in the namespace of the zone id", () => {
  const zoneId = '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b';
  const pumpId = '7d9e0f1a-2b3c-4d5e-8f6a-7b8c9d0e1f2a';

  expect(getZonePumpId({ zoneId, pumpId })).toBe('8f1bdedc-76fa-5bab-af05-f4494ff21ddd');
});
