import { File, UploadType } from 'expo-file-system';
import { createMissingPhotoError } from '../api/ApiError';

/**
 * Posts `asset` as the multipart part `file`, with `fields` beside it. Resolves to
 * `{ status, body }` for any HTTP response, and rejects when none arrives or `signal` aborts.
 */
export async function uploadFile({ url, headers, fields, asset, signal, onProgress }) {
  const file = new File(asset.uri);
  // A saved draft can outlive the picker's copy, which is in the cache directory.
  if (!file.exists) throw createMissingPhotoError();

  return file.upload(url, {
    httpMethod: 'POST',
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: asset.mimeType,
    parameters: fields,
    headers,
    signal,
    // An iOS background session would wait for a connection instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
}
