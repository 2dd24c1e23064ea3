const STORAGE_KEY = 'stowhood.session';

export const tokenStore = {
  read: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  write: async (credentials) => localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
