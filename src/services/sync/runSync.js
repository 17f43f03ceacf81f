import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

/** Pushes, then pulls. After a push that the server refuses as a whole, it still pulls before it throws. */
export async function runSync({ database, api, onPage }) {
  try {
    await pushChanges({ database, api });
  } catch (error) {
    if (error.status === 400 || error.status === 413) {
      await pullChanges({ database, api, onPage });
    }
    throw error;
  }
  await pullChanges({ database, api, onPage });
}
