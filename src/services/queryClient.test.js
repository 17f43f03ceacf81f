import { QueryObserver } from '@tanstack/react-query';
import { createSyncScenario } from '../../test/createSyncScenario';
import { connectQueryClient, createQueryClient } from './queryClient';

const QUERY_DURATION_MS = 100;

async function connectPumpQuery() {
  jest.useFakeTimers();
  const { device, pump, zone } = await createSyncScenario();
  const queryClient = createQueryClient();
  connectQueryClient(queryClient, device);
  const queryFn = jest.fn(async () => {
    const { notes } = await device.getRecord('pump', pump.id);
    return new Promise((resolve) => setTimeout(resolve, QUERY_DURATION_MS, notes));
  });
  const observer = new QueryObserver(queryClient, { queryKey: ['notes'], queryFn, meta: { tables: ['pump'] } });
  const unsubscribe = observer.subscribe(() => {});
  return { device, pump, zone, queryFn, unsubscribe, getData: () => queryClient.getQueryData(['notes']) };
}

test("a save during a query's first fetch is in its result", async () => {
  const { device, pump, getData } = await connectPumpQuery();
  await jest.advanceTimersByTimeAsync(QUERY_DURATION_MS / 2);

  await device.saveRecord('pump', { ...pump, notes: 'Serviced' });
  await jest.advanceTimersByTimeAsync(2 * QUERY_DURATION_MS);

  expect(getData()).toBe('Serviced');
});

test('a save removes the outdated result of a query that no screen observes', async () => {
  const { device, pump, unsubscribe, getData } = await connectPumpQuery();
  await jest.advanceTimersByTimeAsync(QUERY_DURATION_MS);
  unsubscribe();

  await device.saveRecord('pump', { ...pump, notes: 'Serviced' });

  expect(getData()).toBeUndefined();
});

test('a save to another table does not refetch the query', async () => {
  const { device, zone, queryFn } = await connectPumpQuery();

  await device.saveRecord('zone', zone);
  await jest.advanceTimersByTimeAsync(2 * QUERY_DURATION_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
