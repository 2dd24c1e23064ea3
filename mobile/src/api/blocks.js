import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

/** `data.items` are `{ id, user, createdAt }`, newest first. */
export function useBlocks() {
  return usePagedQuery({ queryKey: ['blocks', 'list'], url: '/blocks' });
}

/** Tells whether the signed-in user has blocked `userId`. */
export function useIsBlocked(userId) {
  const { data } = useApiQuery({ queryKey: ['blocks', userId], url: `/users/${userId}/block` });
  return data?.isBlocked ?? false;
}

/** Variables: `{ userId, isBlocked }`. */
export function useSetBlocked() {
  return useApiMutation({
    buildRequest: ({ userId, isBlocked }) => ({
      method: isBlocked ? 'POST' : 'DELETE',
      url: `/users/${userId}/block`,
    }),
    invalidates: ['blocks', 'conversations'],
  });
}
