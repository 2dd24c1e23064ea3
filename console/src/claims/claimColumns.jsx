import { formatPrice } from '@stowhood/domain/money';
import { RecordLink } from '../components/RecordLink';
import { getClaimStatus } from '../components/statuses';
import { buildCreatedColumn, buildStatusColumn } from '../components/tableColumns';
import { TwoLines } from '../components/TwoLines';

export const CLAIM_COLUMNS = [
  {
    label: 'Claim',
    render: ({ id, amountCents, description }) => (
      <RecordLink resource="claims" id={id}>
        <TwoLines title={formatPrice(amountCents)} subtitle={description} />
      </RecordLink>
    ),
  },
  buildCreatedColumn('Filed'),
  buildStatusColumn(getClaimStatus),
];
