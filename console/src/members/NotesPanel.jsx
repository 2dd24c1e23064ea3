import { Typography } from '@mui/material';
import { STAFF_RULES } from '@stowhood/domain/staff-rules';
import { useCursorList } from '../api/useCursorList';
import { ActionButton } from '../components/ActionButton';
import { Entry } from '../components/Entry';
import { RuleTextInput } from '../components/inputs';
import { Panel } from '../components/Panel';
import { QueryState } from '../components/QueryState';
import { ShowMoreButton } from '../components/ShowMoreButton';

export function NotesPanel({ member }) {
  const path = `members/${member.id}/notes`;
  const { query, rows } = useCursorList(path);
  const addButton = member.status !== 'deleted' && (
    <ActionButton
      label="Add note"
      size="small"
      title="Add a staff note"
      description="Only staff see it in the console."
      path={path}
      successMessage="Note added."
    >
      <RuleTextInput source="text" rule={STAFF_RULES.note} minRows={4} multiline autoFocus />
    </ActionButton>
  );

  return (
    <Panel title="Staff notes" action={addButton}>
      <QueryState query={query}>
        {() => rows.length === 0 && <Typography color="textSecondary">No notes yet.</Typography>}
      </QueryState>
      {rows.map(({ id, staff, text, createdAt }) => (
        <Entry key={id} title={staff.name} createdAt={createdAt} text={text} />
      ))}
      <ShowMoreButton query={query} />
    </Panel>
  );
}
