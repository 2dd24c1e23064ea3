import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { getPeriodAmountCents } from '../../../components/bookings/bookingPresentation';
import { listChargeLines } from '../../../components/payments/paymentPresentation';
import { AmountRow } from '../../../components/ui/AmountRow';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';

export function PriceCard({ booking }) {
  const { role, monthlyPriceCents, nextChargeDate, isPastDue } = booking;
  const isHost = role === 'host';
  return (
    <Card title={`Every ${PERIOD_DAYS} days`}>
      {isHost ? (
        <>
          <AmountRow label="Rent" cents={monthlyPriceCents} />
          <AmountRow label="Host fee" value="None" tone="good" />
        </>
      ) : (
        listChargeLines(booking, booking).map((line) => <AmountRow key={line.label} {...line} />)
      )}
      <AmountRow
        label={isHost ? 'Your payout' : 'Total'}
        cents={getPeriodAmountCents(booking)}
        isTotal
      />
      {nextChargeDate && (
        <Notice
          icon="calendar"
          title={`${isPastDue ? 'Next try' : 'Next charge'} on ${formatCalendarDate(nextChargeDate)}`}
          message={
            !isHost &&
            !isPastDue &&
            'Moving out? End the rental before then. You keep the days you’ve paid for.'
          }
        />
      )}
    </Card>
  );
}
