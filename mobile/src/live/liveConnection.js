import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS, LIVE_PATH } from '@stowhood/domain/live-protocol';
import { waitBeforeRetry } from '../api/backoff';
import { API_URL } from '../api/client';

// A half-open connection sends no close frame, so only a missed heartbeat reveals it.
export const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;

/** Runs one socket until it closes, times out or `signal` aborts. */
function runSocket({ token, onEvent, signal }) {
  return new Promise((resolve) => {
    const socket = new WebSocket(API_URL.replace(/^http/, 'ws') + LIVE_PATH);
    let wasReady = false;
    let idleTimer = setTimeout(closeSocket, IDLE_TIMEOUT_MS);

    function closeSocket(closeEvent) {
      clearTimeout(idleTimer);
      signal.removeEventListener('abort', closeSocket);
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      resolve({ wasReady, closeCode: closeEvent?.code });
    }

    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data);
      wasReady ||= event.type === 'ready';
      clearTimeout(idleTimer);
      idleTimer = setTimeout(closeSocket, IDLE_TIMEOUT_MS);
      onEvent(event);
    };
    socket.onclose = closeSocket;
    signal.addEventListener('abort', closeSocket);
  });
}

/** The client side of domain/live-protocol. It reconnects until `signal` aborts. */
export async function maintainLiveConnection({ onUnauthorized, ...socketOptions }) {
  let failureCount = 0;
  while (!socketOptions.signal.aborted) {
    const { wasReady, closeCode } = await runSocket(socketOptions);
    if (socketOptions.signal.aborted) return;

    if (closeCode === CLOSE_CODES.unauthorized) onUnauthorized();
    failureCount = wasReady ? 1 : failureCount + 1;
    await waitBeforeRetry(failureCount);
  }
}
