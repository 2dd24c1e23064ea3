import { useInfiniteQuery } from '@tanstack/react-query';
import { useDataProvider } from 'react-admin';

/** A keyset-paged list. react-admin's own list hooks page by number. */
export function useCursorList(resource, filter = {}, queryOptions = {}) {
  const dataProvider = useDataProvider();
  const query = useInfiniteQuery({
    queryKey: [resource, 'getCursorList', filter],
    queryFn: ({ pageParam }) =>
      dataProvider.getList(resource, { filter, meta: { cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.meta.nextCursor,
    ...queryOptions,
  });
  const pages = query.data?.pages ?? [];
  return { query, rows: pages.flatMap((page) => page.data), totalCount: pages[0]?.total };
}
