/**
 * The WebSocket protocol. The client's only frame is `{ token }`, which keeps the session token out
 * of URLs and logs. The server answers `{ type: 'ready' }`, then sends every event for that user.
 * It never skips an event on an open socket, so a client catches up by refetching on each `ready`.
 */
export const LIVE_PATH = '/live';
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const CLOSE_CODES = { tryAgainLater: 1013, unauthorized: 4401 };
