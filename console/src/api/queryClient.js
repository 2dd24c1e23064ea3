import { QueryClient } from '@tanstack/react-query';

// Failures show at once with a retry button, offline too.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
