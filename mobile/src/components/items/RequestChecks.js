import { assessFit } from '@stowhood/domain/item-fit';
import { listRequestWarnings } from '@stowhood/domain/item-rules';
import { Badge } from '../ui/Badge';

/** One line for the host's decision: a booking's first warning, or else its fit. */
export function RequestChecks({ booking }) {
  const [warning, ...otherWarnings] = listRequestWarnings(booking, booking.space);
  if (warning) {
    const text = warning.code === 'too_big' ? warning.message : warning.title;
    const suffix = otherWarnings.length > 0 ? ` · ${otherWarnings.length} more` : '';
    return <Badge tone="caution" icon="warning" label={text + suffix} />;
  }

  const { verdict, message } = assessFit(booking, booking.space);
  if (verdict === 'unknown') return null;
  return <Badge tone={verdict === 'fits' ? 'good' : 'caution'} icon="resize" label={message} />;
}
