import { waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from './userActions';

export const openEventEditor = () => pressButton('Record irrigation for North Block');

export const openZoneDetail = () => pressButton(/^North Block, /);

/** Opens Event Editor on the only event in the Log. */
export async function editLoggedEvent() {
  await openTab('Log');
  await pressButton(/^North Block, .* m³/);
  await pressButton('Edit event');
}

/** Waits until the fake server holds exactly one row of `table`, which has `expectedFields`. */
export function expectServerRecord({ api }, table, expectedFields) {
  return waitFor(() => expect(api.getRecords(table)).toEqual([expect.objectContaining(expectedFields)]));
}

export const expectServerEvent = (app, expectedFields) => expectServerRecord(app, 'irrigationEvent', expectedFields);
