import { AxiosError } from 'axios';
import { useCallback } from 'react';
import { usePlatform } from '../platform/usePlatform';
import { ApiError } from './ApiError';
import { apiClient, sendRequest } from './client';

// An upload can take minutes on a slow connection, so only a lack of progress times out.
const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

async function uploadWithIdleTimeout(uploadFile, { onProgress, ...upload }) {
  const controller = new AbortController();
  let timer;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), UPLOAD_IDLE_TIMEOUT_MS);
  }

  function handleProgress(fraction) {
    restartTimer();
    onProgress?.(fraction);
  }

  restartTimer();
  try {
    return await uploadFile({ ...upload, signal: controller.signal, onProgress: handleProgress });
  } finally {
    clearTimeout(timer);
  }
}

/** An axios adapter over `uploadFile`, so that uploads pass through the client's interceptors. */
function createUploadAdapter(uploadFile, upload) {
  return async (config) => {
    const { status, body } = await uploadWithIdleTimeout(uploadFile, {
      ...upload,
      url: apiClient.getUri(config),
      headers: { Authorization: config.headers.Authorization },
    }).catch((error) => {
      if (error instanceof ApiError) throw error;
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });

    const response = { status, data: body, headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Upload failed with status ${status}`, undefined, config, null, response);
  };
}

/**
 * Returns `uploadPhoto({ asset, purpose, onProgress })`, which resolves to the stored photo or
 * rejects with an ApiError. `asset` is `{ uri, mimeType? }`; `onProgress` receives 0 to 1.
 */
export function useUploadPhoto() {
  const { uploadFile } = usePlatform();
  return useCallback(
    ({ asset, purpose, onProgress }) => {
      const adapter = createUploadAdapter(uploadFile, { asset, fields: { purpose }, onProgress });
      return sendRequest({ method: 'POST', url: '/photos', adapter });
    },
    [uploadFile],
  );
}
