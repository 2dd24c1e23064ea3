import { useCurrentUser } from '../../api/me';
import { Notice } from '../ui/Notice';

const EFFECT =
  'You can’t message, book, approve or publish. Rentals under way go on, and you can still end them.';

/** Tells a suspended user why. Renders nothing for anyone else. `action` is Button props. */
export function SuspensionNotice({ action }) {
  const { status, suspensionReason } = useCurrentUser();
  if (status !== 'suspended') return null;
  return (
    <Notice
      tone="bad"
      title="Your account is suspended"
      message={suspensionReason ? `Reason: ${suspensionReason}\n\n${EFFECT}` : EFFECT}
      action={action}
    />
  );
}
