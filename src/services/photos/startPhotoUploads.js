import { reportError } from '../crashReporting/reportError';
import { listPhotoIds, setPhotoStatus } from '../database/photoRepository';
import { getBackoffDelayMs } from '../sync/backoff';
import { classifySyncFailure } from '../sync/syncFailures';
import { uploadPhoto } from './photoRequests';

// The server gives these statuses for the file itself, so a retry cannot succeed.
const REJECTION_STATUSES = [400, 413];

/** Resolves to the photo's new status, or throws an error that a retry may clear. */
async function sendPhoto({ api, photoStore }, photoId) {
  const bytes = await photoStore.readFile(photoId);
  if (bytes === null) {
    return 'rejected';
  }
  try {
    await uploadPhoto(api, photoId, bytes);
    return 'uploaded';
  } catch (error) {
    if (REJECTION_STATUSES.includes(error.status)) {
      return 'rejected';
    }
    throw error;
  }
}

/**
 * Uploads pending photos one at a time, and returns a function that stops doing so. An upload starts only after a
 * successful sync, and the sync engine never waits for one, so a photo delays no record.
 */
export function startPhotoUploads({ database, api, photoStore, syncEngine, crashReporter }) {
  let isUploading = false;
  let isUploadRequested = false;
  let failureCount = 0;
  let retryTimeoutId;

  function canUpload() {
    const { isOnline, isSyncing, failureKind } = syncEngine.getState();
    return syncEngine.isStarted() && isOnline && !isSyncing && failureKind === null;
  }

  function scheduleRetry(error) {
    if (!syncEngine.isStarted()) {
      return;
    }
    if (failureCount === 0 && classifySyncFailure(error).isReportable) {
      reportError(crashReporter, error, 'photoUpload');
    }
    failureCount += 1;
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(requestUploads, getBackoffDelayMs(failureCount));
  }

  async function uploadPendingPhoto(photoId) {
    const status = await sendPhoto({ api, photoStore }, photoId);
    await database.runTransaction((transaction) => setPhotoStatus(transaction, photoId, status));
    failureCount = 0;
  }

  async function uploadPendingPhotos() {
    for (const photoId of await listPhotoIds(database, 'pending')) {
      if (canUpload()) {
        // One failing photo must not block those after it.
        await uploadPendingPhoto(photoId).catch(scheduleRetry);
      }
    }
  }

  async function requestUploads() {
    isUploadRequested = true;
    if (isUploading) {
      return;
    }
    isUploading = true;
    while (isUploadRequested && canUpload()) {
      isUploadRequested = false;
      await uploadPendingPhotos().catch(scheduleRetry);
    }
    isUploading = false;
  }

  const unsubscribe = syncEngine.subscribe(requestUploads);
  return function stopPhotoUploads() {
    unsubscribe();
    clearTimeout(retryTimeoutId);
  };
}
