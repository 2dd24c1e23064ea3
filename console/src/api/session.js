export const STAFF_SESSION_KEY = 'stowhood.staffSession';

/** Returns `{ token, staff }`, or null when signed out. */
export function readSession() {
  return JSON.parse(localStorage.getItem(STAFF_SESSION_KEY));
}

export function writeSession(session) {
  localStorage.setItem(STAFF_SESSION_KEY, JSON.stringify(session));
}

export function clearSession() {
  localStorage.removeItem(STAFF_SESSION_KEY);
}
