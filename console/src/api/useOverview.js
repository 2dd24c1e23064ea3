import { useQuery } from '@tanstack/react-query';
import { useDataProvider } from 'react-admin';

export const REFRESH_INTERVAL_MS = 30_000;

/** `section` is "queues" or "money". */
export function useOverview(section) {
  const dataProvider = useDataProvider();
  return useQuery({
    queryKey: ['overview', section],
    queryFn: () => dataProvider.getOverview(section),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
