import { fetchStaffJson, postStaffJson } from './client';
import { clearSession, readSession, writeSession } from './session';

// The server enforces roles. This only hides what it would refuse.
const ADMIN_RESOURCES = ['team', 'audit-log', 'refunds'];

export const authProvider = {
  async login(credentials) {
    writeSession(await postStaffJson('auth/session', credentials));
  },
  async logout() {
    // An expired session or a lost connection must not keep the token in this browser.
    if (readSession()) await fetchStaffJson('auth/session', { method: 'DELETE' }).catch(() => null);
    clearSession();
  },
  async checkAuth() {
    // A false message keeps react-admin from showing an error above the sign-in form.
    if (!readSession()) throw Object.assign(new Error(), { message: false });
  },
  async checkError(error) {
    if (error.status === 401) throw new Error('Your session has ended. Sign in again.');
  },
  async getIdentity() {
    return readSession().staff;
  },
  async canAccess({ resource }) {
    return !ADMIN_RESOURCES.includes(resource) || readSession()?.staff.role === 'admin';
  },
};
