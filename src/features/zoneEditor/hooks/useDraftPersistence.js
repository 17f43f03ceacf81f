import { useEffect } from 'react';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { deleteZoneDraft, saveZoneDraft } from '../../../services/database/zoneDraftRepository';

/**
 * Stores every change as a draft, so that it survives the app being killed, and asks before the user discards it.
 * Returns the `disableGuard` function of useDiscardGuard.
 */
export function useDraftPersistence({ zoneId, shape, values, initial, hasChanges }) {
  const { mutate: saveDraft } = useDatabaseMutation(saveZoneDraft);
  const { mutate: deleteDraft } = useDatabaseMutation(deleteZoneDraft);

  useEffect(() => {
    if (hasChanges) {
      saveDraft({ zoneId, shape, values, initial });
    } else {
      deleteDraft(zoneId);
    }
  }, [zoneId, shape, values, initial, hasChanges, saveDraft, deleteDraft]);

  return useDiscardGuard(hasChanges, { onDiscard: () => deleteDraft(zoneId) });
}
