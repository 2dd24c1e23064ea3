import { useApiQuery } from './useApiQuery';

/** `data` is a user summary with `{ city, bio, completedRentalCount, isAvailable, isDeleted }`. */
export function usePublicProfile(userId) {
  return useApiQuery({ queryKey: ['users', userId], url: `/users/${userId}` });
}
