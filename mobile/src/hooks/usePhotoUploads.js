import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE } from '@stowhood/domain/photos';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createUuid } from '../api/createUuid';
import { useUploadPhoto } from '../api/photos';
import { usePhotoPicker } from './usePhotoPicker';

const REFUSED_FILE_STATUSES = [413, 422];
const EXPIRED_FAILURE = { message: 'The upload has expired. Remove it and add it again.' };

function createItem({ uri, mimeType, fileSize }) {
  const item = { key: createUuid(), asset: { uri, mimeType } };
  if (fileSize > MAX_PHOTO_BYTES) item.failure = { message: PHOTO_TOO_LARGE_MESSAGE };
  return item;
}

function isExpiredItem({ photo }, submitError) {
  return (
    submitError?.code === 'photo_unavailable' && submitError.details.photoIds.includes(photo?.id)
  );
}

function describePendingWork(items) {
  const failedIndex = items.findIndex(({ failure }) => failure);
  if (failedIndex !== -1) {
    return items[failedIndex].failure.canRetry
      ? `Photo ${failedIndex + 1} didn’t upload. Retry or remove it.`
      : `Photo ${failedIndex + 1} can’t be used. Remove it.`;
  }
  return items.every(({ photo }) => photo) ? undefined : 'Your photos are still uploading.';
}

/**
 * The state of a PhotoUploadGrid: up to `maxCount` photos for `purpose`, uploaded one at a time.
 * Submit `photoIds`, and pass `missing` to SubmitBar: it holds a sentence until every photo is stored.
 * An item is `{ key, asset?, photo?, failure? }` and can be persisted for `initialItems`.
 * `submitError` is the form's last ApiError; the photos that it reports unavailable become failures.
 */
export function usePhotoUploads({ purpose, maxCount, initialItems = [], submitError }) {
  const pickPhotos = usePhotoPicker();
  const uploadPhoto = useUploadPhoto();
  const [items, setItems] = useState(initialItems);
  const [progress, setProgress] = useState(0);

  if (items.some((item) => isExpiredItem(item, submitError))) {
    setItems(
      items.map((item) =>
        isExpiredItem(item, submitError) ? { key: item.key, failure: EXPIRED_FAILURE } : item,
      ),
    );
  }

  function updateItem(key, changes) {
    setItems((current) =>
      current.map((item) => (item.key === key ? { ...item, ...changes } : item)),
    );
  }

  const {
    mutate: startUpload,
    isPending,
    variables: activeItem,
  } = useMutation({
    mutationFn: ({ asset }) => uploadPhoto({ asset, purpose, onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess: (photo, { key }) => updateItem(key, { photo }),
    onError: ({ message, status }, { key }) =>
      updateItem(key, { failure: { message, canRetry: !REFUSED_FILE_STATUSES.includes(status) } }),
  });

  const queuedItem = items.find(({ photo, failure }) => !photo && !failure);
  useEffect(() => {
    if (queuedItem && !isPending) startUpload(queuedItem);
  }, [queuedItem, isPending, startUpload]);

  async function addPhotos() {
    const assets = await pickPhotos({ limit: maxCount - items.length });
    const newItems = assets.map(createItem);
    setItems((current) => [...current, ...newItems]);
  }

  function moveItem(fromIndex, toIndex) {
    setItems((current) => {
      const reordered = current.filter((_item, index) => index !== fromIndex);
      reordered.splice(toIndex, 0, current[fromIndex]);
      return reordered;
    });
  }

  return {
    items,
    maxCount,
    photoIds: items.filter(({ photo }) => photo).map(({ photo }) => photo.id),
    missing: describePendingWork(items),
    getProgress: (key) => (isPending && key === activeItem.key ? progress : 0),
    addPhotos,
    moveItem,
    retryItem: (key) => updateItem(key, { failure: undefined }),
    removeItem: (key) => setItems((current) => current.filter((item) => item.key !== key)),
  };
}
