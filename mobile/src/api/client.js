import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { expireSession, getSessionToken } from '../session/sessionStore';
import { createNetworkError, createResponseError } from './ApiError';

export const API_URL = process.env.EXPO_PUBLIC_API_URL;
export const REQUEST_TIMEOUT_MS = 15_000;

if (!API_URL) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');

/** The app's one HTTP client. Failed calls reject with an ApiError. */
export const apiClient = axios.create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays are sent as `key=a&key=b`.
  paramsSerializer: { indexes: null },
});

function getAuthorization() {
  const token = getSessionToken();
  return token ? `Bearer ${token}` : undefined;
}

function authorizeRequest(config) {
  config.headers.Authorization = getAuthorization();
  return config;
}

function handleResponse(response) {
  onlineManager.setOnline(true);
  return response;
}

async function handleFailure(error) {
  if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;

  const { response, config } = error;
  onlineManager.setOnline(response !== undefined);
  if (!response) throw createNetworkError();

  // A late 401 for an earlier token must not end the current session.
  if (response.status === 401 && config.headers.Authorization === getAuthorization()) {
    await expireSession();
  }
  throw createResponseError(response.status, response.data);
}

apiClient.interceptors.request.use(authorizeRequest, undefined, { synchronous: true });
apiClient.interceptors.response.use(handleResponse, handleFailure);

/** Sends an axios request (`{ method, url, params, data, signal }`) and returns the response body. */
export async function sendRequest(config) {
  const response = await apiClient.request(config);
  return response.data;
}

/** Calls `listener(error)` for every failed request. Returns a function that unsubscribes. */
export function subscribeToErrors(listener) {
  const interceptorId = apiClient.interceptors.response.use(undefined, (error) => {
    listener(error);
    throw error;
  });
  return () => apiClient.interceptors.response.eject(interceptorId);
}
