import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { getItemName } from '@stowhood/domain/item-presets';
import { formatPrice } from '@stowhood/domain/money';
import { formatTimeLeft } from '@stowhood/domain/relative-times';
import { useEffect, useState } from 'react';
import {
  getBookingPhase,
  getPeriodAmountCents,
} from '../../../components/bookings/bookingPresentation';
import { Text } from '../../../components/ui/Text';

const COUNTDOWN_INTERVAL_MS = 15_000;

const DATE_BY_PHASE = {
  upcoming: { prefix: 'Starts', field: 'startDate' },
  active: { prefix: 'Since', field: 'startDate' },
  pastDue: { prefix: 'Paid through', field: 'paidThroughDate' },
  ending: { prefix: 'Last day', field: 'endDate' },
  completed: { prefix: 'Ended', field: 'endDate' },
};

function formatShortDate(calendarDate) {
  return formatCalendarDate(calendarDate, 'MMM d');
}

/** Counts from the server's time, so that a wrong phone clock does not move the deadline. */
function RequestCountdown({ booking, fetchedAt }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const elapsedMs = Math.max(0, now - fetchedAt);
  const remainingMs = Date.parse(booking.expiresAt) - Date.parse(booking.serverTime) - elapsedMs;
  return (
    <Text variant="captionLabel" tone="caution">
      {formatTimeLeft(remainingMs)}
    </Text>
  );
}

/** The deadline or date that matters in the booking's current phase. */
export function BookingTiming({ booking, fetchedAt }) {
  const phase = getBookingPhase(booking);
  if (phase === 'requested') return <RequestCountdown booking={booking} fetchedAt={fetchedAt} />;

  const date = DATE_BY_PHASE[phase];
  if (!date) return null;
  return (
    <Text variant="caption" tone="quiet">
      {date.prefix} {formatShortDate(booking[date.field])}
    </Text>
  );
}

export function BookingTerms({ booking }) {
  return (
    <>
      <Text variant="small" tone="quiet">
        {getItemName(booking)} from {formatShortDate(booking.startDate)} ·{' '}
        <Text variant="smallLabel">{formatPrice(getPeriodAmountCents(booking))}</Text> every{' '}
        {PERIOD_DAYS} days
      </Text>
      <Text variant="small" numberOfLines={2}>
        “{booking.itemDescription}”
      </Text>
    </>
  );
}
