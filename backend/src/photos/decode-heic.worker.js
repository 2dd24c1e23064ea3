import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

const { bytes, maxPixelCount } = workerData;
const [{ width, height, decode }] = await decodeHeic.all({ buffer: bytes });

if (width * height > maxPixelCount) {
  parentPort.postMessage({ width, height });
} else {
  const { data: pixels } = await decode();
  parentPort.postMessage({ width, height, pixels }, [pixels.buffer]);
}
