import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const WORKER_URL = new URL('./decode-heic.worker.js', import.meta.url);
const TIMEOUT_MS = 25_000;

/**
 * Resolves to `{ width, height, pixels }`, upright and RGBA; `pixels` is unset for an image over
 * `maxPixelCount`. sharp has no HEVC decoder, and the WebAssembly one blocks its thread and never
 * frees its heap, so each call gets its own worker.
 */
export async function decodeHeic(bytes, { maxPixelCount, maxSide }) {
  // `stdout: true` keeps the decoder's plain-text errors out of our JSON log.
  const worker = new Worker(WORKER_URL, {
    workerData: { bytes, maxPixelCount, maxSide },
    stdout: true,
  });
  try {
    const [image] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return image;
  } finally {
    await worker.terminate();
  }
}
