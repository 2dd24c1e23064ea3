import { updateState } from './state.js';
import { showToast } from './toast.js';

const POLL_INTERVAL_MS = 1000;
const POLLED_PATHS = {
  clock: '/api/clock',
  identityChecks: '/api/staff/identity-checks',
  inbox: '/api/inbox?limit=200',
  sandbox: '/api/sandbox',
  totp: '/api/staff/totp',
};

/** Stores the response under `name`. An error's body is stored too, for its `message`. */
export async function loadResource(name, path) {
  try {
    const response = await fetch(path);
    updateState({ [name]: await response.json(), isConnected: true });
  } catch {
    updateState({ isConnected: false });
  }
}

function loadPolledResources() {
  return Promise.all(Object.entries(POLLED_PATHS).map(([name, path]) => loadResource(name, path)));
}

export async function pollResources() {
  if (!document.hidden) await loadPolledResources();
  setTimeout(pollResources, POLL_INTERVAL_MS);
}

/** Posts `body` to `path`, then shows `describeResult(responseBody)` or the error in a toast. */
export async function submitAction(path, body, describeResult) {
  updateState({ pendingPath: path });
  try {
    const response = await fetch(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const result = await response.json();
    showToast(response.ok ? describeResult(result) : result.message);
  } catch {
    showToast('That didn’t work. The terminal may say why.');
  }
  await loadPolledResources();
  updateState({ pendingPath: undefined });
}
