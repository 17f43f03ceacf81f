import { expect, test } from '@playwright/test';
import { API_URL } from '../../../dev/addresses';
import { isValidRecord } from './randomEdits';
import { runSimulation } from './runSimulation';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 6);

async function listRevisionChangeIds(server, changes) {
  const changeIds = [];
  for (const key of new Set(changes.map(({ table, record }) => `${table} ${record.id}`))) {
    const [table, id] = key.split(' ');
    changeIds.push(...(await server.listRevisions(table, id)).map(({ changeId }) => changeId));
  }
  return changeIds;
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three devices converge and lose no valid change with seed ${seed}`, async () => {
    const { server, devices, changes } = await runSimulation({ apiUrl: API_URL, seed });

    const serverRecords = await server.readAllRecords();
    for (const { app, reportedErrors } of devices) {
      expect(reportedErrors).toEqual([]);
      expect(await app.database.getAll('SELECT * FROM pending_change')).toEqual([]);
      expect(await app.database.getAll('SELECT * FROM server_record')).toEqual([]);
      expect(await app.readAllRecords()).toEqual(serverRecords);
    }

    const validChanges = changes.filter(({ record }) => isValidRecord(record));
    const storedChangeIds = await listRevisionChangeIds(server, validChanges);
    expect(validChanges).not.toEqual([]);
    expect(validChanges.filter(({ changeId }) => !storedChangeIds.includes(changeId))).toEqual([]);
  });
}
