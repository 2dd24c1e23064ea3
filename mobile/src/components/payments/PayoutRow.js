import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { MoneyRow } from './MoneyRow';

export function PayoutRow({ payout, title, onPress }) {
  return (
    <MoneyRow
      {...describePayout(payout)}
      title={payout.kind === 'claim' ? `Claim · ${payout.listingTitle}` : title}
      amountCents={payout.amountCents}
      onPress={onPress}
    />
  );
}

function describePayout({ status, paidDate, scheduledDate }) {
  if (status === 'paid') {
    return { icon: 'arrow-down', tone: 'good', status: `Paid ${formatCalendarDate(paidDate)}` };
  }
  if (status === 'failed')
    return { icon: 'alert', tone: 'bad', status: 'Failed. We’ll try again.' };
  return {
    icon: 'time-outline',
    tone: 'accent',
    status: `Scheduled for ${formatCalendarDate(scheduledDate, 'MMM d')}`,
  };
}
