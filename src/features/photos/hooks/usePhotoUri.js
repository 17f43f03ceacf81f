import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../hooks/useAccount';
import { loadPhotoUri } from '../../../services/photos/loadPhotoUri';

const RETRY_INTERVAL_MS = 5000;

/** An event reaches other devices before its photo does, so a failed download repeats while the photo is on screen. */
export function usePhotoUri(photoId, { isThumbnail }) {
  const { api, photoStore } = useAccount();
  return useQuery({
    queryKey: ['photoUri', photoId, { isThumbnail }],
    queryFn: () => loadPhotoUri({ api, photoStore }, photoId, { isThumbnail }),
    retry: true,
    retryDelay: RETRY_INTERVAL_MS,
    staleTime: Infinity,
    gcTime: 0,
  });
}
