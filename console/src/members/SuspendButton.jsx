import { ActionButton } from '../components/ActionButton';
import { ReasonInput } from '../components/inputs';
import { getMemberName } from '../components/MemberLink';

export const VIOLATION_REASONS = [
  'Asking for payment outside Stowhood.',
  'Harassing another member.',
  'Storing prohibited items.',
  'Giving false information.',
];

export function SuspendButton({ member, ...actionProps }) {
  return (
    <ActionButton
      label="Suspend"
      color="error"
      title={`Suspend ${getMemberName(member)}`}
      description="They can no longer message, book or publish. Their listings leave search and their open requests are cancelled. Running rentals go on."
      successMessage="Member suspended."
      {...actionProps}
    >
      <ReasonInput reader="the member" suggestions={VIOLATION_REASONS} />
    </ActionButton>
  );
}
