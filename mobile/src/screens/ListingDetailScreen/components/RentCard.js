import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { buildQuote } from '@stowhood/domain/pricing';
import { listChargeLines } from '../../../components/payments/paymentPresentation';
import { AmountRow } from '../../../components/ui/AmountRow';
import { Card } from '../../../components/ui/Card';
import { StorageComparison } from './StorageComparison';

export function RentCard({ listing }) {
  const quote = buildQuote(listing.monthlyPriceCents);
  return (
    <Card title="Price">
      {listChargeLines(quote, {}).map((line) => (
        <AmountRow key={line.label} {...line} />
      ))}
      <AmountRow label={`Every ${PERIOD_DAYS} days`} cents={quote.totalCents} isTotal />
      <StorageComparison listing={listing} />
    </Card>
  );
}
