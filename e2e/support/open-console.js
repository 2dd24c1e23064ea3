import { STAFF_SESSION_KEY } from '../../console/src/api/session.js';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

function buildStorageState(origin, { token, id, name, email, role }) {
  const value = JSON.stringify({ token, staff: { id, name, email, role } });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: STAFF_SESSION_KEY, value }] }] };
}

/** The `openConsole(staff?, { path, ...contextOptions })` fixture: `openApp` for the console. */
export async function provideOpenConsole({ openApp, stack }, use) {
  await use((staff, { path = '/', ...contextOptions } = {}) =>
    openApp(undefined, {
      path: `${stack.apiUrl}/console/#${path}`,
      viewport: DESKTOP_VIEWPORT,
      storageState: staff ? buildStorageState(stack.apiUrl, staff) : undefined,
      ...contextOptions,
    }),
  );
}
