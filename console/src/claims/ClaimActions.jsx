import { Alert, InputAdornment } from '@mui/material';
import {
  AGENT_APPROVAL_LIMIT_CENTS,
  buildClaimAmountRule,
  CLAIM_RULES,
} from '@stowhood/domain/claim-rules';
import { formatPrice } from '@stowhood/domain/money';
import { formatMoneyInput, parseMoney, validateParsedNumber } from '@stowhood/domain/typed-numbers';
import { TextInput, useGetIdentity } from 'react-admin';
import { ActionButton } from '../components/ActionButton';
import { ReasonInput } from '../components/inputs';

const QUESTIONS = [
  'Could you add a receipt or a repair estimate?',
  'Could you add close-up photos of the damage?',
  'Did you file a police report?',
];
const APPROVAL_REASONS = [
  'The evidence confirms the loss.',
  'We cover the items’ used value, not their new price.',
];
const DENIAL_REASONS = [
  'The move-in record already shows this damage.',
  'The evidence doesn’t show a loss during the rental.',
  'Prohibited items aren’t covered.',
];

export function ClaimActions({ claim, onDone }) {
  const path = `claims/${claim.id}`;
  return (
    <>
      <ActionButton
        label="Ask"
        shortcut="q"
        title="Ask a question"
        description="The claim comes back to this queue when they reply."
        path={`${path}/questions`}
        successMessage="Question sent."
        onDone={onDone}
      >
        <ReasonInput
          source="question"
          rule={CLAIM_RULES.question}
          reader="the filer"
          suggestions={QUESTIONS}
        />
      </ActionButton>
      <ActionButton
        label="Deny"
        shortcut="d"
        color="error"
        title="Deny this claim"
        description="A decision is final."
        path={`${path}/deny`}
        successMessage="Claim denied."
        onDone={onDone}
      >
        <ReasonInput reader="the filer" suggestions={DENIAL_REASONS} />
      </ActionButton>
      {claim.approvalLimits.admin > 0 && <ApproveButton claim={claim} onDone={onDone} />}
    </>
  );
}

function ApproveButton({ claim: { id, approvalLimits }, onDone }) {
  const { identity } = useGetIdentity();
  const maxCents = approvalLimits[identity?.role ?? 'agent'];
  return (
    <ActionButton
      label="Approve"
      shortcut="a"
      variant="contained"
      title="Approve this claim"
      description="The money goes to the filer’s payout account. A decision is final."
      path={`claims/${id}/approve`}
      defaultValues={{ amountCents: formatMoneyInput(approvalLimits.admin) }}
      transform={(values) => ({ ...values, amountCents: parseMoney(values.amountCents).value })}
      successMessage="Claim approved."
      onDone={onDone}
    >
      {maxCents < approvalLimits.admin && (
        <Alert severity="warning">
          Approving it in full takes this booking’s claims past{' '}
          {formatPrice(AGENT_APPROVAL_LIMIT_CENTS)}. If it deserves more than{' '}
          {formatPrice(maxCents)}, leave it for an admin.
        </Alert>
      )}
      <TextInput
        source="amountCents"
        label="Amount to pay"
        helperText="Lower it to approve the claim in part."
        margin="dense"
        validate={(text) =>
          validateParsedNumber(parseMoney(text ?? ''), buildClaimAmountRule(maxCents))
        }
        slotProps={{
          input: { startAdornment: <InputAdornment position="start">$</InputAdornment> },
        }}
      />
      <ReasonInput reader="the filer" suggestions={APPROVAL_REASONS} />
    </ActionButton>
  );
}
