import { File, UploadType } from 'expo-file-system';

/**
 * Posts `asset` as the multipart part `file`, with `fields` beside it. Resolves to
 * `{ status, body }` for any HTTP response, and rejects when none arrives or `signal` aborts.
 */
export function uploadFile({ url, headers, fields, asset, signal, onProgress }) {
  return new File(asset.uri).upload(url, {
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
