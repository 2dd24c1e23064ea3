export const config = JSON.parse(document.body.dataset.config);

/** `clock`, `inbox` and the other resources of api.js are added as they load. */
const state = { tabName: 'Tour', isConnected: true };
const listeners = [];

export function subscribeToState(listener) {
  listeners.push(listener);
  listener(state);
}

export function updateState(changes) {
  Object.assign(state, changes);
  for (const listener of listeners) listener(state);
}
