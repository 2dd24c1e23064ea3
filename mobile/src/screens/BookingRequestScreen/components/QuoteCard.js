import { getPeriodEnd, PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { formatDateRange } from '../../../components/bookings/bookingPresentation';
import { QueryState } from '../../../components/layout/QueryState';
import { listChargeLines } from '../../../components/payments/paymentPresentation';
import { AmountRow } from '../../../components/ui/AmountRow';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';

function renderBreakdown(quote) {
  const plan = { planName: quote.plan?.name, planCoverageCents: quote.plan?.coverageCents };
  return (
    <>
      {listChargeLines(quote, plan).map((line) => (
        <AmountRow key={line.label} {...line} />
      ))}
      <AmountRow label="Total" cents={quote.totalCents} isTotal />
    </>
  );
}

export function QuoteCard({ query, startDate }) {
  return (
    <Card role="region" aria-label="Price breakdown">
      <Section
        title={`Your first ${PERIOD_DAYS} days`}
        description={formatDateRange(startDate, getPeriodEnd(startDate))}
      >
        <QueryState query={query} skeleton={<Skeleton height={104} />}>
          {renderBreakdown}
        </QueryState>
      </Section>
    </Card>
  );
}
