import { useQuery } from '@tanstack/react-query';
import { sendRequest } from './client';

/**
 * `useQuery` for `GET url?params`. `queryKey` starts with the resource name and includes whatever
 * `url` and `params` depend on. Results are kept on the device unless `meta.isPersisted` is false.
 */
export function useApiQuery({ url, params, ...queryOptions }) {
  return useQuery({
    queryFn: ({ signal }) => sendRequest({ url, params, signal }),
    ...queryOptions,
  });
}
