import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useHostedPage } from '../hooks/useHostedPage';
import { usePlatform } from '../platform/usePlatform';
import { sendRequest } from './client';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

/** `data` is `{ status: 'not_started' | 'pending' | 'ready', bankName, last4 }`. */
export function usePayoutAccount() {
  return useApiQuery({ queryKey: ['payouts', 'account'], url: '/payout-account' });
}

/** Opens the hosted payout page over the current screen, and is pending until that page closes. */
export function useSetUpPayouts() {
  const openHostedPage = useHostedPage(['payouts', 'listings', 'claims']);
  return useApiMutation({
    buildRequest: () => ({ method: 'POST', url: '/payouts/onboarding' }),
    onSuccess: ({ url }) => openHostedPage(url),
  });
}

/** `group` is 'pending' (soonest first) or 'paid' (newest first). */
export function usePayouts(group) {
  return usePagedQuery({
    queryKey: ['payouts', 'list', group],
    url: '/payouts',
    params: { group },
  });
}

/** Without `year`, the server picks its current year. */
export function useEarnings(year) {
  return useApiQuery({
    queryKey: ['payouts', 'earnings', { year }],
    url: '/earnings',
    params: { year },
    placeholderData: keepPreviousData,
  });
}

/** Downloads the CSV of the year given as the variable, and opens the share sheet for it. */
export function useShareEarningsCsv() {
  const { shareFile } = usePlatform();
  return useMutation({
    async mutationFn(year) {
      const text = await sendRequest({ url: '/earnings/csv', params: { year } });
      await shareFile({ fileName: `stowhood-earnings-${year}.csv`, mimeType: 'text/csv', text });
    },
  });
}
