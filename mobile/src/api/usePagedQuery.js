import { useInfiniteQuery } from '@tanstack/react-query';
import { sendRequest } from './client';

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * `useInfiniteQuery` for a `{ items, nextCursor }` list at `url`. `data` is the first page with the
 * `items` of all loaded pages.
 */
export function usePagedQuery({ url, params, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      sendRequest({ url, params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: mergePages,
    ...queryOptions,
  });
}
