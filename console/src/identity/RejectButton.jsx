import { IDENTITY_RULES, REJECTION_REASONS } from '@stowhood/domain/identity';
import { RadioButtonGroupInput, required } from 'react-admin';
import { ActionButton } from '../components/ActionButton';
import { RuleTextInput } from '../components/inputs';

const REASON_CHOICES = Object.entries(REJECTION_REASONS).map(([id, { label }]) => ({
  id,
  name: label,
}));

// RadioButtonGroupInput has no autoFocus.
function focusFirstInput(element) {
  element?.querySelector('input').focus();
}

export function RejectButton({ check, onDone }) {
  return (
    <ActionButton
      label="Reject"
      title="Reject this ID check?"
      description="The member is told why and can try again."
      path={`identity-checks/${check.id}/reject`}
      successMessage="ID check rejected."
      shortcut="r"
      color="error"
      onDone={onDone}
    >
      <div ref={focusFirstInput}>
        <RadioButtonGroupInput
          source="reason"
          label="Reason"
          choices={REASON_CHOICES}
          validate={required('Choose a reason.')}
          row={false}
        />
      </div>
      <RuleTextInput
        source="note"
        rule={IDENTITY_RULES.rejectionNote}
        helperText="Optional. Leave out names and numbers."
        multiline
      />
    </ActionButton>
  );
}
