import { useCursorList } from '../api/useCursorList';
import { Panel } from '../components/Panel';
import { RecordTable } from '../components/RecordTable';
import { ShowMoreButton } from '../components/ShowMoreButton';
import { CLAIM_COLUMNS } from './claimColumns';

/** Shows a loss that was claimed twice, or the other side's account of it. */
export function OtherClaimsPanel({ claim }) {
  const { query, rows } = useCursorList('claims', { bookingId: claim.bookingId, view: 'all' });
  const otherClaims = rows.filter(({ id }) => id !== claim.id);
  if (otherClaims.length === 0) return null;

  return (
    <Panel title="Other claims on this booking" isFlush>
      <RecordTable columns={CLAIM_COLUMNS} rows={otherClaims} />
      <ShowMoreButton query={query} />
    </Panel>
  );
}
