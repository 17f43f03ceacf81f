import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildLogEvent, openEventDetail, openLog } from '../../../../test/openLog';
import { pressButton } from '../../../../test/userActions';

const original = buildLogEvent({ recordedBy: 'Tom', updatedAt: '2026-01-15T10:00:00.000Z' });
const meteredVersion = { ...original, volumeM3: 280, volumeSource: 'meter', updatedAt: '2026-01-15T11:00:00.000Z' };
const annotatedVersion = { ...original, notes: 'Leak', updatedAt: '2026-01-15T12:00:00.000Z' };

/** Pushes `versions` in order from Ana's device, and opens their event. */
async function openHistory(versions) {
  const app = await openLog([]);
  const changes = versions.map((record) => ({
    changeId: randomUUID(),
    table: 'irrigationEvent',
    id: record.id,
    op: 'upsert',
    record,
    changedBy: 'Ana',
  }));
  const headers = {
    'Content-Type': 'application/json',
    Authorization: `Bearer ${app.api.createSession().accessToken}`,
  };
  await act(() =>
    app.api.fetch(`${app.adapters.apiUrl}/sync/push`, { method: 'POST', headers, body: JSON.stringify({ changes }) }),
  );
  await pressButton(/^North Block, .* m³/);
  return app;
}

function expectServerEvent(api, fields) {
  return waitFor(() => expect(api.getRecords('irrigationEvent')).toMatchObject([fields]));
}

async function restoreEarlierVersion() {
  await pressButton('Restore this version');
  await pressButton('Restore');
}

async function deleteOpenEvent() {
  await pressButton('Delete event');
  await pressButton('Delete');
}

describe('EventDetailScreen', () => {
  test("explains the volume with the event's flow rate, not the pump's current one", async () => {
    await openEventDetail(buildLogEvent({ flowRateM3h: 80, volumeM3: 240 }));
    expect(await screen.findByText('80 m³/h × 3 h')).toBeOnTheScreen();
  });

  test('shows who recorded the event', async () => {
    await openEventDetail(original);
    expect(await screen.findByText('Tom')).toBeOnTheScreen();
  });

  test('deleting returns to a Log without the event', async () => {
    await openEventDetail();
    await deleteOpenEvent();
    expect(await screen.findByText('No irrigation recorded yet')).toBeOnTheScreen();
  });

  test('Undo restores the deleted event', async () => {
    const { api } = await openEventDetail();
    await deleteOpenEvent();
    await expectServerEvent(api, { deleted: true });
    await pressButton('Undo');
    await expectServerEvent(api, { deleted: false });
  });

  test('restores an event from Deleted events', async () => {
    const { api } = await openLog([buildLogEvent({ deleted: true })]);
    await pressButton('Deleted events');
    await pressButton(/^North Block · /);
    await pressButton('Restore event');
    await expectServerEvent(api, { deleted: false });
  });
});

describe('EventHistory', () => {
  test('shows what changed, when and by whom', async () => {
    await openHistory([original, meteredVersion]);
    expect(await screen.findByText('Volume: 300 m³ → 280 m³')).toBeOnTheScreen();
    expect(screen.getByText('Edited by Ana')).toBeOnTheScreen();
    expect(screen.getByText('Thu, Jan 15 11:00 · Received Today 12:00')).toBeOnTheScreen();
  });

  test('includes a superseded version', async () => {
    await openHistory([original, annotatedVersion, meteredVersion]);
    expect(await screen.findByText("Another device's version was kept when this one arrived.")).toBeOnTheScreen();
  });

  test('lists the changes before a restore', async () => {
    await openHistory([original, meteredVersion]);
    await pressButton('Restore this version');
    expect(await screen.findByText(/Volume: 280 m³ → 300 m³/)).toBeOnTheScreen();
  });

  test('restores an earlier version', async () => {
    const { api } = await openHistory([original, meteredVersion]);
    await restoreEarlierVersion();
    await expectServerEvent(api, { volumeM3: 300, volumeSource: 'calculated' });
  });

  test.each([
    ['Not sent yet', (api) => api.dropRequests('/sync/push')],
    ['Not accepted', (api) => api.rejectRecords(() => [{ field: 'end', code: 'in_future', message: '' }])],
  ])('a restore that the server has not accepted marks the card "%s"', async (mark, addFault) => {
    const { api } = await openHistory([original, meteredVersion]);
    addFault(api);
    await restoreEarlierVersion();
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: new RegExp(`${mark}$`) })).toBeOnTheScreen();
  });

  test('says that it needs a connection while offline', async () => {
    const { adapters } = await openHistory([original]);
    await act(() => adapters.network.setOnline(false));
    expect(await screen.findByText('History needs a connection.')).toBeOnTheScreen();
  });

  test('loads on a retry after a server error', async () => {
    const { api } = await openLog([original]);
    api.refuseRequests(500, '/sync/revisions');
    await pressButton(/^North Block, .* m³/);
    await screen.findByText('The server could not send the history.');
    api.clearFaults();
    await pressButton('Try again');
    expect(await screen.findByText(/^The history starts/)).toBeOnTheScreen();
  });
});
