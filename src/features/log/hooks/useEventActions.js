import { useTranslation } from 'react-i18next';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDialog } from '../../../hooks/useDialog';
import { useToast } from '../../../hooks/useToast';
import { deleteEvent } from '../../../services/database/eventRepository';
import { restoreEvent } from '../../../services/database/restoreEvent';

/** Returns the mutation that restores a deleted event or an earlier version of one. */
export function useEventRestore() {
  const { t } = useTranslation('log');
  const { showSuccess } = useToast();
  return useDatabaseMutation(restoreEvent, { onSuccess: () => showSuccess(t('restore.done')) });
}

/** Returns a function that deletes `event` after a confirmation, and then calls `onDeleted`. */
export function useEventDeletion(event, onDeleted) {
  const { t } = useTranslation('log');
  const { confirmAction } = useDialog();
  const { showSuccess } = useToast();
  const restore = useEventRestore();
  const deletion = useDatabaseMutation((transaction, { id }) => deleteEvent(transaction, id), {
    onSuccess(_, deletedEvent) {
      showSuccess(t('deletion.done'), { label: t('actions.undo'), onPress: () => restore.mutate(deletedEvent) });
      onDeleted?.();
    },
  });

  return async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(event);
    }
  };
}
