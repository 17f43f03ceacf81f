import { useMutation } from '@tanstack/react-query';
import { validatePhoto } from '../../../domain/validation/photo';
import { useAccount } from '../../../hooks/useAccount';
import { useAdapters } from '../../../hooks/useAdapters';
import { reportError } from '../../../services/crashReporting/reportError';
import { addPickedPhoto } from '../../../services/database/photoRepository';

/** `pickPhoto` opens the picker, stores the image and calls `onPicked(photoId)`. `error` is `{ code, ...params }`. */
export function usePhotoPicker(onPicked) {
  const { photos, randomUUID, crashReporter } = useAdapters();
  const { database, photoStore } = useAccount();

  async function pickAndStorePhoto() {
    const photo = await photos.pickPhoto();
    const validationError = photo && validatePhoto(photo);
    if (!photo || validationError) {
      return { validationError };
    }
    const photoId = randomUUID();
    // The row comes first, so that the cleanup of unused photos knows of every file.
    await database.runTransaction((transaction) => addPickedPhoto(transaction, photoId));
    await photoStore.writeFile(photoId, await photo.readBytes());
    return { photoId };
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
