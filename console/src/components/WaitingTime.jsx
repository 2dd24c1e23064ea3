import { differenceInHours, formatDistanceStrict } from 'date-fns';
import { useOverview } from '../api/useOverview';
import { StatusChip } from './StatusChip';

const CAUTION_AGE_HOURS = 24;
const OVERDUE_AGE_HOURS = 72;

/** Measured against the server's clock, and colored as it grows. */
export function WaitingTime({ since }) {
  const now = useOverview('queues').data?.serverTime;
  if (!now) return null;
  const ageHours = differenceInHours(now, since);
  const label =
    ageHours < 1 ? 'New' : formatDistanceStrict(now, since, { roundingMethod: 'floor' });
  return <StatusChip label={label} tone={getAgeTone(ageHours)} />;
}

function getAgeTone(ageHours) {
  if (ageHours >= OVERDUE_AGE_HOURS) return 'bad';
  return ageHours >= CAUTION_AGE_HOURS ? 'caution' : 'neutral';
}
