import { createMissingPhotoError } from '../api/ApiError';
import { waitBeforeRetry, waitUntilOnline } from '../api/backoff';
import { postMessage } from '../api/messages';
import { invalidateResources } from '../api/queryClient';
import { cacheMessage } from '../api/threadCache';
import { discardEntry, useActiveUpload } from './outboxPhotos';
import { findEntry, updateEntry } from './outboxStore';

// None of these says anything about the message. After a 401 it waits for the next sign-in.
const TRANSIENT_STATUSES = [401, 408, 429, 502, 503, 504];

// A 500 may be caused by the message itself, which must not block the queue forever.
const MAX_SERVER_ERROR_ATTEMPTS = 6;

function isRetryable({ isNetworkError, status }, attemptCount) {
  if (isNetworkError || TRANSIENT_STATUSES.includes(status)) return true;
  return status >= 500 && attemptCount < MAX_SERVER_ERROR_ATTEMPTS;
}

async function uploadLocalPhoto({ clientId, localPhoto }, { files, uploadPhoto, signal }) {
  const { fileName, mimeType } = localPhoto;
  const uri = await files.findFileUri(fileName);
  if (!uri) throw createMissingPhotoError();

  const { id: photoId } = await uploadPhoto({
    asset: { uri, mimeType },
    purpose: 'message',
    onProgress: (progress) => useActiveUpload.setState({ fileName, progress }),
  });
  if (!signal.aborted) updateEntry(clientId, { photoId });
  return photoId;
}

async function sendEntry(entry, context) {
  const needsUpload = entry.localPhoto && !entry.photoId;
  const photoId = needsUpload ? await uploadLocalPhoto(entry, context) : entry.photoId;
  const message = await postMessage({ ...entry, photoId }, context.signal);

  await cacheMessage(context.queryClient, message);
  await discardEntry(context.files, entry);
}

/**
 * Sends one outbox entry until the server stores it or refuses it. `context` is
 * `{ queryClient, files, uploadPhoto, signal }`.
 */
export async function deliverEntry(clientId, context) {
  await waitUntilOnline();
  for (let attemptCount = 1; !context.signal.aborted; attemptCount += 1) {
    try {
      await sendEntry(findEntry(clientId), context);
      break;
    } catch (error) {
      if (context.signal.aborted) return;
      if (!isRetryable(error, attemptCount)) {
        updateEntry(clientId, { failureReason: error.message });
        break;
      }
      await waitBeforeRetry(attemptCount);
    }
  }
  invalidateResources(context.queryClient, ['conversations']);
}
