import { useMutation } from '@tanstack/react-query';
import { validatePhoto } from '../../../domain/validation/photo';
import { useAccount } from '../../../hooks/useAccount';
import { useAdapters } from '../../../hooks/useAdapters';
import { reportError } from '../../../services/crashReporting/reportError';
import { storePickedPhoto } from '../../../services/photos/storePickedPhoto';

/** `pickPhoto` opens the picker, stores the image and calls `onPicked(photoId)`. `error` is `{ code, ...params }`. */
export function usePhotoPicker(onPicked) {
  const { photos, crashReporter } = useAdapters();
  const account = useAccount();

  async function pickAndStorePhoto() {
    const photo = await photos.pickPhoto();
    const validationError = photo && validatePhoto(photo);
    if (!photo || validationError) {
      return { validationError };
    }
    return { photoId: await storePickedPhoto(account, await photo.readBytes()) };
  }

  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: pickAndStorePhoto,
    onSuccess: ({ photoId }) => photoId && onPicked(photoId),
    onError: (error) => reportError(crashReporter, error, 'photoPicker'),
  });

  return {
    pickPhoto: () => mutate(),
    isPicking: isPending,
    error: isError ? { code: 'pickFailed' } : data?.validationError,
  };
}
