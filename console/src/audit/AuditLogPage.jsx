import { MenuItem, TextField } from '@mui/material';
import { AUDIT_ACTIONS } from '@stowhood/domain/audit-actions';
import { formatAmount } from '@stowhood/domain/money';
import { STAFF_ROLE_LABELS } from '@stowhood/domain/staff-rules';
import { useCursorList } from '../api/useCursorList';
import { formatDateTime } from '../components/formats';
import { RecordLink } from '../components/RecordLink';
import { SearchPage } from '../components/SearchPage';
import { TwoLines } from '../components/TwoLines';
import { useUrlFilter } from '../components/useUrlFilter';

const RESOURCES_WITHOUT_PAGE = ['team', 'conversations'];
const ACTION_CHOICES = Object.entries(AUDIT_ACTIONS).map(([id, { label }]) => ({
  id,
  name: label,
}));

export function AuditLogPage() {
  const team = useCursorList('team').rows;
  const columns = [
    { label: 'When', width: 205, render: ({ createdAt }) => formatDateTime(createdAt) },
    { label: 'Who', width: 170, render: ({ staff }) => staff?.name ?? 'Command line' },
    { label: 'Action', width: 240, render: (entry) => <ActionCell entry={entry} team={team} /> },
    { label: 'Reason', render: ({ reason }) => reason },
    {
      label: 'Member',
      width: 100,
      render: ({ userId }) =>
        userId && (
          <RecordLink resource="members" id={userId}>
            Open
          </RecordLink>
        ),
    },
  ];
  return (
    <SearchPage
      resource="audit-log"
      title="Audit log"
      searchHint="Words in a reason, or a record’s ID"
      columns={columns}
    >
      <FilterSelect name="action" label="Action" choices={ACTION_CHOICES} />
      <FilterSelect name="staffId" label="Staff member" choices={team} />
    </SearchPage>
  );
}

function ActionCell({ entry: { action, targetId, details }, team }) {
  const { label, resource } = AUDIT_ACTIONS[action];
  const facts = [
    action !== 'sign_in' && team.find(({ id }) => id === targetId)?.name,
    details.amountCents && formatAmount(details.amountCents),
    details.isActive === false ? 'Deactivated' : STAFF_ROLE_LABELS[details.role],
  ];
  const title = RESOURCES_WITHOUT_PAGE.includes(resource) ? (
    label
  ) : (
    <RecordLink resource={resource} id={targetId}>
      {label}
    </RecordLink>
  );
  return <TwoLines title={title} subtitle={facts.filter(Boolean).join(' · ')} />;
}

function FilterSelect({ name, label, choices }) {
  const [filter, updateFilter] = useUrlFilter();
  return (
    <TextField
      select
      size="small"
      label={label}
      value={filter[name] ?? ''}
      onChange={(event) => updateFilter({ [name]: event.target.value })}
      sx={{ width: 200 }}
    >
      <MenuItem value="">Any</MenuItem>
      {choices.map((choice) => (
        <MenuItem key={choice.id} value={choice.id}>
          {choice.name}
        </MenuItem>
      ))}
    </TextField>
  );
}
