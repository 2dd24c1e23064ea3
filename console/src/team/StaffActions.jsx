import { Stack } from '@mui/material';
import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { STAFF_ROLE_LABELS, STAFF_RULES } from '@stowhood/domain/staff-rules';
import { BooleanInput, RadioButtonGroupInput, useGetIdentity } from 'react-admin';
import { ActionButton } from '../components/ActionButton';
import { toChoices } from '../components/formats';
import { ReasonInput, RuleTextInput } from '../components/inputs';
import { StatusChip } from '../components/StatusChip';

const ROLE_CHOICES = toChoices(STAFF_ROLE_LABELS);

export function AddStaffButton({ onEnroll }) {
  return (
    <ActionButton
      label="Add staff member"
      title="Add a staff member"
      description="Next you’ll get a code for their authenticator app."
      path="team"
      variant="contained"
      defaultValues={{ role: 'agent' }}
      successMessage="Staff member added."
      onDone={onEnroll}
    >
      <RuleTextInput source="name" rule={STAFF_RULES.name} helperText={false} autoFocus />
      <RuleTextInput source="email" rule={ACCOUNT_RULES.email} type="email" helperText={false} />
      <RadioButtonGroupInput source="role" choices={ROLE_CHOICES} helperText={false} />
      <ReasonInput autoFocus={false} suggestions={['Joined the support team.']} />
    </ActionButton>
  );
}

export function StaffActions({ staff: { id, name, role, isActive }, onEnroll }) {
  const { identity } = useGetIdentity();
  if (identity?.id === id) return <StatusChip label="You" />;
  return (
    <Stack direction="row" gap={1} justifyContent="flex-end">
      <ActionButton
        label="Change access"
        title={`Change access for ${name}`}
        description="They’ll be signed out everywhere."
        path={`team/${id}/access`}
        size="small"
        defaultValues={{ role, isActive }}
        successMessage="Access changed."
      >
        <RadioButtonGroupInput source="role" choices={ROLE_CHOICES} helperText={false} />
        <BooleanInput source="isActive" label="Can sign in" helperText={false} />
        <ReasonInput />
      </ActionButton>
      <ActionButton
        label="Reset authenticator"
        title={`Reset the authenticator for ${name}`}
        description="Their current authenticator stops working, and they’ll be signed out everywhere."
        path={`team/${id}/authenticator`}
        size="small"
        successMessage="Authenticator reset."
        onDone={onEnroll}
      >
        <ReasonInput suggestions={['Lost or replaced their phone.']} />
      </ActionButton>
    </Stack>
  );
}
