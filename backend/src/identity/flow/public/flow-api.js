const NETWORK_ERROR_MESSAGE = 'We couldn’t reach Stowhood. Check your connection and try again.';
const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * Resolves to the flow state in the response, or rejects with an error that is safe to display.
 * It uses XMLHttpRequest because fetch does not report upload progress.
 */
function sendRequest(method, route, { body, onProgress, timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, `${location.pathname}/${route}`);
    request.responseType = 'json';
    request.timeout = timeoutMs;
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onloadend = () => {
      const { status, response } = request;
      if (status >= 200 && status < 300) resolve(response);
      // The link has expired, or the check moved on while an earlier response was lost.
      else if (status === 404 || status === 409) location.reload();
      else reject(new Error(response?.message ?? NETWORK_ERROR_MESSAGE));
    };
    request.send(body);
  });
}

export function fetchState() {
  return sendRequest('GET', 'state');
}

export function postStep(route, data = {}) {
  const body = new Blob([JSON.stringify(data)], { type: 'application/json' });
  return sendRequest('POST', route, { body });
}

export function uploadImage(kind, file, onProgress) {
  const body = new FormData();
  body.set('kind', kind);
  body.set('file', file);
  return sendRequest('POST', 'images', { body, onProgress, timeoutMs: UPLOAD_TIMEOUT_MS });
}
