import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { useQueryClient } from '@tanstack/react-query';
import { useEarnings, usePayoutAccount, usePayouts } from '../../api/payouts';
import { invalidateResources } from '../../api/queryClient';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { IconList } from '../../components/ui/IconList';
import { SkeletonList } from '../../components/ui/Skeleton';
import { BalanceCard } from './components/BalanceCard';
import { PayoutAccountCard } from './components/PayoutAccountCard';
import { PayoutGroup } from './components/PayoutGroup';
import { YearCard } from './components/YearCard';

const PAYOUT_FACTS = [
  { icon: 'pricetag-outline', title: 'You keep the full price', detail: 'Hosts pay no fee.' },
  {
    icon: 'calendar-outline',
    title: `Paid every ${PERIOD_DAYS} days`,
    detail: 'We send it the day after each period starts.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Guaranteed',
    detail: 'A chargeback never takes a payout away.',
  },
];

export function EarningsScreen() {
  const queryClient = useQueryClient();
  const earningsQuery = useEarnings();
  const accountQuery = usePayoutAccount();
  const pendingQuery = usePayouts('pending');
  const paidQuery = usePayouts('paid');
  const failedPayout = pendingQuery.data?.items.find(({ status }) => status === 'failed');

  function renderEarnings(earnings) {
    const hasEarnings = earnings.pendingCents + earnings.lifetimeCents > 0;
    return (
      <>
        <BalanceCard earnings={earnings} isDelayed={Boolean(failedPayout)} />
        <QueryState query={accountQuery} skeleton={<SkeletonList count={1} />}>
          {(account) => (
            <PayoutAccountCard account={account} failureReason={failedPayout?.failureReason} />
          )}
        </QueryState>
        {earnings.lifetimeCents > 0 && (
          <YearCard currentYear={earnings.year} years={earnings.years} />
        )}
        {hasEarnings ? (
          <>
            <PayoutGroup title="Upcoming" query={pendingQuery} />
            <PayoutGroup title="Paid" query={paidQuery} />
          </>
        ) : (
          <Card title="How payouts work">
            <IconList items={PAYOUT_FACTS} />
          </Card>
        )}
      </>
    );
  }

  return (
    <Screen title="Earnings" onRefresh={() => invalidateResources(queryClient, ['payouts'])}>
      <QueryState query={earningsQuery}>{renderEarnings}</QueryState>
    </Screen>
  );
}
