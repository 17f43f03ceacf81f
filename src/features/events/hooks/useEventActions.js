import { useTranslation } from 'react-i18next';
import { applyEventEdits } from '../../../domain/eventEdits';
import { listChangedFields } from '../../../domain/eventHistory';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { stopRun } from '../../../services/database/activeRunRepository';
import * as eventRepository from '../../../services/database/eventRepository';
import { useEventSyncState } from '../../log/hooks/useEventSyncState';
import { useLogEvent } from '../../log/hooks/useLogEvent';
import { useWriteWithToast } from './useWriteWithToast';

/** Each action resolves to whether it succeeded. */
export function useEventActions({ zone, run, event: initialEvent }) {
  const { t } = useTranslation('events');
  const { confirmAction } = useDialog();
  const { formatVolume } = useFormatters();
  const { showSuccess } = useToast();
  const writeWithToast = useWriteWithToast();
  const eventId = initialEvent?.id ?? null;
  // It differs from `initialEvent` when a pull has changed the event since the form opened.
  const storedEvent = useLogEvent(eventId).data ?? initialEvent;
  const isRejected = useEventSyncState(eventId) === 'rejected';

  const restoreStoredEvent = (transaction) => eventRepository.saveEvent(transaction, storedEvent);

  async function saveEvent(formEvent) {
    // An unchanged copy would supersede another device's edit. Saving a rejected event sends it again.
    if (initialEvent && !isRejected && listChangedFields(initialEvent, formEvent).length === 0) {
      showSuccess(t('editor.unchanged'));
      return true;
    }
    const event = initialEvent ? applyEventEdits(storedEvent, formEvent, initialEvent) : formEvent;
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
    const write = (transaction) => eventRepository.deleteEvent(transaction, eventId);
    return isConfirmed && writeWithToast({ write, undoWrite: restoreStoredEvent, message: t('deleteEvent.done') });
  }

  return { saveEvent, deleteEvent };
}
