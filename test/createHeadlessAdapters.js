import { randomUUID } from 'node:crypto';
import { createFakePhotos } from './fakes/fakePhotos';
import { createFakeSqlite } from './fakes/fakeSqlite';

/**
 * Returns the adapters that an account needs without screens and outside Jest. The network reports no connection, so a
 * started engine opens no socket and syncs only on `syncNow`.
 */
export function createHeadlessAdapters(overrides) {
  const reportedErrors = [];
  return {
    appState: { subscribe: () => () => {} },
    crashReporter: { reportedErrors, recordError: (error) => reportedErrors.push(error) },
    fetch,
    network: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
    photos: createFakePhotos(),
    randomUUID,
    sqlite: createFakeSqlite(),
    ...overrides,
  };
}
