import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

/** Items are `{ id, deviceName, createdAt, lastUsedAt, isCurrent }`. */
export function useSessions() {
  return usePagedQuery({ queryKey: ['sessions'], url: '/auth/sessions' });
}

/** Variables: a session's id, or nothing for every session but the current one. */
export function useRevokeSessions() {
  return useApiMutation({
    buildRequest: (sessionId) => ({
      method: 'DELETE',
      url: sessionId ? `/auth/sessions/${sessionId}` : '/auth/sessions',
    }),
    invalidates: ['sessions'],
  });
}
