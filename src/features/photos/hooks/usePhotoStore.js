import { useMemo } from 'react';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDatabase } from '../../../hooks/useDatabase';

export function usePhotoStore() {
  const { photos } = useAdapters();
  const { farmId } = useDatabase().context;
  return useMemo(() => photos.openStore(farmId), [photos, farmId]);
}
