// Zone Editor's unsaved work: `{ zoneId, shape, values, initial }`, one for each zone. A new zone's `zoneId` is null.
// `initial` holds the `shape` and `values` from which the edit began, so that only edited fields are saved.
import { deleteDraft, getDraft, saveDraft } from './localValues';

const DRAFT_KEY = 'zoneEditor';

/** Lists the drafts, the most recently saved first. */
export async function listZoneDrafts(reader) {
  return (await getDraft(reader, DRAFT_KEY)) ?? [];
}

export async function getZoneDraft(reader, zoneId) {
  return (await listZoneDrafts(reader)).find((draft) => draft.zoneId === zoneId) ?? null;
}

async function listOtherDrafts(reader, zoneId) {
  return (await listZoneDrafts(reader)).filter((draft) => draft.zoneId !== zoneId);
}

export async function saveZoneDraft(transaction, draft) {
  await saveDraft(transaction, DRAFT_KEY, [draft, ...(await listOtherDrafts(transaction, draft.zoneId))]);
}

export async function deleteZoneDraft(transaction, zoneId) {
  const drafts = await listOtherDrafts(transaction, zoneId);
  await (drafts.length > 0 ? saveDraft(transaction, DRAFT_KEY, drafts) : deleteDraft(transaction, DRAFT_KEY));
}
