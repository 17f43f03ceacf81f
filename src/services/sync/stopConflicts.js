import { getRecord, saveRecord } from '../database/records';
import { deleteNotices, listNotices } from '../database/syncNoticeRepository';
import { hasSameContent } from './recordVersions';

const TABLE = 'irrigationEvent';

/** Returns the two events of the oldest run that both this device and another have stopped, or `null`. */
export async function findStopConflict(reader) {
  const notice = (await listNotices(reader)).findLast(({ kind }) => kind === 'stopConflict');
  if (!notice) {
    return null;
  }
  const { id: noticeId, localRecord, serverRecord } = notice;
  const storedEvent = await getRecord(reader, TABLE, localRecord.id);
  // The row is the other device's newest version, unless this device edited its own event after the Stop.
  const isOtherEventStored = !hasSameContent(TABLE, storedEvent, localRecord);
  return { noticeId, ownEvent: localRecord, otherEvent: isOtherEventStored ? storedEvent : serverRecord };
}

export async function resolveStopConflict(transaction, { noticeId, chosenEvent }) {
  if (!hasSameContent(TABLE, await getRecord(transaction, TABLE, chosenEvent.id), chosenEvent)) {
    await saveRecord(transaction, TABLE, chosenEvent);
  }
  await deleteNotices(transaction, [noticeId]);
}
