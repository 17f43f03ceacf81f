import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { stopRun } from '../../../services/database/activeRunRepository';
import { deleteEvent, saveEvent } from '../../../services/database/eventRepository';
import { useWriteWithToast } from './useWriteWithToast';

/** Returns a function that saves an event and resolves to whether it succeeded. Every save but a Stop offers Undo. */
export function useEventSave({ zone, run, event: storedEvent }) {
  const { t } = useTranslation('events');
  const { formatVolume } = useFormatters();
  const writeWithToast = useWriteWithToast();

  return function saveEventWithToast(event) {
    const message = t('editor.saved', { volume: formatVolume(event.volumeM3), zoneName: zone.name });
    if (run) {
      return writeWithToast({ write: (transaction) => stopRun(transaction, { run, event }), message });
    }
    return writeWithToast({
      write: (transaction) => saveEvent(transaction, event),
      undoWrite: (transaction) =>
        storedEvent ? saveEvent(transaction, storedEvent) : deleteEvent(transaction, event.id),
      message,
    });
  };
}
