import { Badge } from '../ui/Badge';
import { getBookingPhase } from './bookingPresentation';

const BADGE_BY_PHASE = {
  requested: { label: 'Requested', tone: 'caution' },
  approved: { label: 'Confirming', tone: 'accent' },
  upcoming: { label: 'Booked', tone: 'good' },
  active: { label: 'Active', tone: 'good' },
  pastDue: { label: 'Past due', tone: 'bad' },
  ending: { label: 'Ending', tone: 'caution' },
  completed: { label: 'Completed', tone: 'accent' },
  declined: { label: 'Declined', tone: 'quiet' },
  cancelled: { label: 'Cancelled', tone: 'quiet' },
  expired: { label: 'Expired', tone: 'quiet' },
};

export function BookingStatusBadge({ booking, style }) {
  return <Badge {...BADGE_BY_PHASE[getBookingPhase(booking)]} style={style} />;
}
