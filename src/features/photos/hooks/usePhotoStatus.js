import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getPhotoStatus, listPhotoIds } from '../../../services/database/photoRepository';

// A trigger on the record queue also changes the photo table.
const PHOTO_TABLES = ['photo', 'pendingChange'];

export function usePhotoStatus(photoId) {
  return useDatabaseQuery({
    queryKey: ['photoStatus', photoId],
    tables: PHOTO_TABLES,
    queryFn: (database) => getPhotoStatus(database, photoId),
  }).data;
}

export function usePendingPhotoCount() {
  const { data: pendingPhotoIds = [] } = useDatabaseQuery({
    queryKey: ['pendingPhotoIds'],
    tables: PHOTO_TABLES,
    queryFn: (database) => listPhotoIds(database, 'pending'),
  });
  return pendingPhotoIds.length;
}
