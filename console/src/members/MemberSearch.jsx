import { formatPhone } from '@stowhood/domain/phone-numbers';
import { buildCreatedColumn, buildStatusColumn } from '../components/tableColumns';
import { MemberLink } from '../components/MemberLink';
import { SearchPage } from '../components/SearchPage';
import { getMemberStatus } from '../components/statuses';
import { describeVerification } from './ProfileFacts';

const VIEWS = { suspended: 'Suspended', deleted: 'Deleted' };

const COLUMNS = [
  {
    label: 'Member',
    render: (member) => (
      <MemberLink member={member} caption={member.email} showsSuspension={false} />
    ),
  },
  { label: 'Phone', width: 160, render: ({ phone }) => phone && formatPhone(phone) },
  { label: 'Verified', width: 140, render: describeVerification },
  buildCreatedColumn('Joined'),
  buildStatusColumn(getMemberStatus),
];

export function MemberSearch() {
  return (
    <SearchPage
      resource="members"
      title="Members"
      searchHint="Name, e-mail address, phone number or ID"
      views={VIEWS}
      columns={COLUMNS}
      getRowPath={({ id }) => `/members/${id}`}
    />
  );
}
