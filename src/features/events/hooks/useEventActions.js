import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { stopRun } from '../../../services/database/activeRunRepository';
import * as eventRepository from '../../../services/database/eventRepository';
import { useWriteWithToast } from './useWriteWithToast';

/** Each action resolves to whether it changed the database. */
export function useEventActions({ zone, run, event: storedEvent }) {
  const { t } = useTranslation('events');
  const { confirmAction } = useDialog();
  const { formatVolume } = useFormatters();
  const writeWithToast = useWriteWithToast();

  const restoreStoredEvent = (transaction) => eventRepository.saveEvent(transaction, storedEvent);

  function saveEvent(event) {
    const message = t('editor.saved', { volume: formatVolume(event.volumeM3), zoneName: zone.name });
    if (run) {
      return writeWithToast({ write: (transaction) => stopRun(transaction, { run, event }), message });
    }
    return writeWithToast({
      write: (transaction) => eventRepository.saveEvent(transaction, event),
      undoWrite: storedEvent ? restoreStoredEvent : (transaction) => eventRepository.deleteEvent(transaction, event.id),
      message,
    });
  }

  async function deleteEvent() {
    const isConfirmed = await confirmAction({
      title: t('deleteEvent.title'),
      message: t('deleteEvent.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    const write = (transaction) => eventRepository.deleteEvent(transaction, storedEvent.id);
    return isConfirmed && writeWithToast({ write, undoWrite: restoreStoredEvent, message: t('deleteEvent.done') });
  }

  return { saveEvent, deleteEvent };
}
