export const SESSION_STORAGE_KEY = 'stowhood.session';

export const tokenStore = {
  read: async () => JSON.parse(localStorage.getItem(SESSION_STORAGE_KEY)),
  write: async (credentials) =>
    localStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
};
