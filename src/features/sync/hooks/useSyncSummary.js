import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { getSyncCondition } from '../syncCondition';

/** Returns the props of a CardHeader that gives the condition, the last sync and the pending count of `status`. */
export function useSyncSummary(status) {
  const { t } = useTranslation('sync');
  const { formatDayAndTime } = useFormatters();
  const { name, icon, tone } = getSyncCondition(status);
  const { lastSyncedAt, pendingCount, pendingPhotoCount } = status;

  return {
    icon,
    tone,
    title: t(`conditions.${name}`),
    details: [
      lastSyncedAt && t('lastSync', { time: formatDayAndTime(lastSyncedAt) }),
      t('pendingCount', { count: pendingCount }),
      pendingPhotoCount > 0 && t('pendingPhotos', { count: pendingPhotoCount }),
    ],
  };
}
