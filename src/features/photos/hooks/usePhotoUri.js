import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { loadPhotoUri } from '../../../services/photos/loadPhotoUri';
import { usePhotoStore } from './usePhotoStore';

const RETRY_INTERVAL_MS = 5000;

/** An event reaches other devices before its photo does, so a failed download repeats while the photo is on screen. */
export function usePhotoUri(photoId, { isThumbnail }) {
  const api = useApi();
  const photoStore = usePhotoStore();
  return useQuery({
    queryKey: ['photoUri', photoId, { isThumbnail }],
    queryFn: () => loadPhotoUri({ api, photoStore }, photoId, { isThumbnail }),
    retry: true,
    retryDelay: RETRY_INTERVAL_MS,
    staleTime: Infinity,
    gcTime: 0,
  });
}
