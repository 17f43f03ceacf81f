import { buildEvent, buildZone } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { listCrops } from './cropQueries';

test('listCrops sorts the crops of zones and events together', async () => {
  const database = await openTestDatabase({
    zone: [buildZone({ crop: 'lucerne' }), buildZone({ crop: null })],
    irrigationEvent: [buildEvent({ crop: 'Maize' }), buildEvent({ crop: null })],
  });
  expect(await listCrops(database)).toEqual(['lucerne', 'Maize']);
});

test("listCrops gives a zone's spelling for crops with one name key", async () => {
  const database = await openTestDatabase({
    zone: [buildZone({ crop: 'Épeautre' })],
    irrigationEvent: [buildEvent({ crop: 'ÉPEAUTRE' })],
  });
  expect(await listCrops(database)).toEqual(['Épeautre']);
});

test('listCrops omits the crops of deleted records', async () => {
  const overrides = { crop: 'Maize', deleted: true };
  const database = await openTestDatabase({ zone: [buildZone(overrides)], irrigationEvent: [buildEvent(overrides)] });
  expect(await listCrops(database)).toEqual([]);
});
