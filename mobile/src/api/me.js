import { useQueryClient } from '@tanstack/react-query';
import { useSessionStore } from '../session/sessionStore';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const ME_QUERY_KEY = ['me'];

export function useMeQuery(queryOptions) {
  const { token, initialUser } = useSessionStore();
  return useApiQuery({
    queryKey: ME_QUERY_KEY,
    url: '/me',
    enabled: token !== null,
    initialData: initialUser,
    ...queryOptions,
  });
}

/** Returns the signed-in user. It is loaded before any signed-in screen mounts. */
export function useCurrentUser() {
  return useMeQuery({ refetchOnMount: false }).data;
}

/** Variables: `{ displayName?, city?, bio?, photoId?, acceptTerms? }`. */
export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest: (changes) => ({ method: 'PATCH', url: '/me', data: changes }),
    invalidates: ['users', 'listings'],
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: ME_QUERY_KEY, exact: true });
      queryClient.setQueryData(ME_QUERY_KEY, user);
    },
  });
}
