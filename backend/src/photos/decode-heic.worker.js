import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';
import { sharp } from './configured-sharp.js';

const { bytes, maxPixelCount, maxSide } = workerData;
const [{ width, height, decode }] = await decodeHeic.all({ buffer: bytes });

if (width * height > maxPixelCount) {
  parentPort.postMessage({ width, height });
} else {
  // Scaled here, so that the full-size pixels are freed with this thread and not by a later GC.
  const { data: fullSizePixels } = await decode();
  const { data: pixels, info } = await sharp(fullSizePixels, {
    raw: { width, height, channels: 4 },
  })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  parentPort.postMessage({ width: info.width, height: info.height, pixels });
}
