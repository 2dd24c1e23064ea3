import { HttpError } from 'react-admin';
import { readSession } from './session';

const REQUEST_TIMEOUT_MS = 15_000;
const UNREACHABLE_MESSAGE = 'The server didn’t answer. Check your connection and try again.';

/** `path` is relative to /staff/. Throws an HttpError whose message is safe to display. */
async function sendRequest(path, { method, body, headers, query = {} } = {}) {
  const token = readSession()?.token;
  const parameters = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
  const response = await fetch(`/staff/${path}?${parameters}`, {
    method,
    body: JSON.stringify(body),
    headers: {
      ...headers,
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw new HttpError(UNREACHABLE_MESSAGE, 0, {});
  });
  if (response.ok) return response;

  const errorBody = await response.json().catch(() => ({ message: UNREACHABLE_MESSAGE }));
  throw new HttpError(errorBody.message, response.status, errorBody);
}

export async function fetchStaffJson(path, options) {
  const response = await sendRequest(path, options);
  return response.status === 204 ? null : response.json();
}

export function postStaffJson(path, body, headers) {
  return fetchStaffJson(path, { method: 'POST', body, headers });
}

export async function fetchStaffBlob(path) {
  return (await sendRequest(path)).blob();
}
