import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE } from '@stowhood/domain/photos';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import { createUuid } from '../api/createUuid';
import { showToast } from '../components/overlay/Toast';
import { usePlatform } from '../platform/usePlatform';
import { useCurrentUserId } from '../session/sessionStore';
import { enqueueMessage, removeEntry } from './outboxStore';

/** The upload that is under way. `progress` runs from 0 to 1. */
export const useActiveUpload = create(() => ({ fileName: null, progress: 0 }));

/** The file store for the signed-in user's unsent photos. */
export function useOutboxFiles() {
  const { openFileStore } = usePlatform();
  const userId = useCurrentUserId();
  return useMemo(() => openFileStore(`outbox-${userId}`), [openFileStore, userId]);
}

/** Copies a picked `asset` into `files` and queues it as a message. */
export async function enqueuePhoto(files, conversationId, asset) {
  const { uri, fileSize, mimeType, width, height } = asset;
  if (fileSize > MAX_PHOTO_BYTES) {
    showToast(PHOTO_TOO_LARGE_MESSAGE, { tone: 'bad' });
    return;
  }

  const fileName = createUuid();
  try {
    await files.saveFile(fileName, uri);
    enqueueMessage(conversationId, { localPhoto: { fileName, mimeType, width, height } });
  } catch {
    showToast('That photo couldn’t be saved. Free up some space and try again.', { tone: 'bad' });
  }
}

/** Removes a message from the outbox, with its photo. */
export async function discardEntry(files, { clientId, localPhoto }) {
  removeEntry(clientId);
  if (localPhoto) await files.deleteFile(localPhoto.fileName);
}

export function useLocalPhotoUri(fileName) {
  const files = useOutboxFiles();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    files.findFileUri(fileName).then(setUri);
  }, [files, fileName]);
  return uri;
}
