// A license's barcode needs far more pixels than a browser's default of 640 × 480.
const RESOLUTION = { width: { ideal: 2560 }, height: { ideal: 1920 } };
const JPEG_QUALITY = 0.92;

/** Plays the camera in `video` until `signal` aborts. Rejects when it is missing or denied. */
export async function startCamera(video, facingMode, signal) {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode, ...RESOLUTION },
  });
  const stopStream = () => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) {
    stopStream();
    return;
  }
  signal.addEventListener('abort', stopStream);
  video.srcObject = stream;
  await video.play();
}

/** Resolves to a JPEG of the part of the frame that `video` shows, at the camera's resolution. */
export function captureFrame(video) {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const scale = Math.min(videoWidth / clientWidth, videoHeight / clientHeight);
  const canvas = document.createElement('canvas');
  canvas.width = clientWidth * scale;
  canvas.height = clientHeight * scale;
  canvas
    .getContext('2d')
    .drawImage(video, (canvas.width - videoWidth) / 2, (canvas.height - videoHeight) / 2);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
}
