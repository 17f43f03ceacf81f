import { useRecordSyncStates } from '../../sync/hooks/useRecordSyncStates';

/** Returns 'pending', 'rejected', or `undefined` for an event that the server has accepted. */
export function useEventSyncState(eventId) {
  return useRecordSyncStates('irrigationEvent').get(eventId);
}
