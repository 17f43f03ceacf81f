import { useTranslation } from 'react-i18next';
import { useEventSyncState } from './useEventSyncState';

/** Returns `{ icon, color, label }` for each mark that stands beside an event's title. */
export function useEventMarks(event) {
  const { t } = useTranslation('log');
  const syncState = useEventSyncState(event.id);
  return [
    syncState === 'pending' && { icon: 'cloud-upload-outline', color: 'warning', label: t('marks.pending') },
    syncState === 'rejected' && { icon: 'alert-circle', color: 'error', label: t('marks.rejected') },
    event.volumeSource === 'meter' && { icon: 'counter', color: 'water', label: t('marks.metered') },
    event.photoId !== null && { icon: 'image-outline', color: 'textMuted', label: t('marks.photo') },
  ].filter(Boolean);
}
