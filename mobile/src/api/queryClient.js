import { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Calls are attempted while offline too, so that screens get an error and can offer a retry.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: millisecondsInDay,
        retry: (failureCount, error) => error.status >= 500 && failureCount < 1,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches every query whose key starts with one of the names in `resources`. */
export function invalidateResources(queryClient, resources) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => resources.includes(queryKey[0]),
  });
}
