import { ActionButton } from '../components/ActionButton';
import { ReasonInput } from '../components/inputs';
import { getMemberName } from '../components/MemberLink';
import { TakeDownButton } from '../listings/TakeDownButton';
import { SuspendButton, VIOLATION_REASONS } from '../members/SuspendButton';

const DISMISSAL_REASONS = [
  'Nothing here breaks the terms.',
  'Already handled in another report.',
  'Not enough evidence.',
];

export function ReportActions({ report: { id, subject, targetType }, onDone }) {
  const buildOutcomeProps = (outcome) => ({
    path: `reports/${id}/close`,
    transform: ({ reason }) => ({ outcome, reason }),
    onDone,
  });
  const hasAccount = subject.status !== 'deleted';
  return (
    <>
      <ActionButton
        label="Dismiss"
        shortcut="d"
        title="Close with no violation"
        description="The reporter is told that we found nothing against the terms."
        successMessage="Report closed."
        {...buildOutcomeProps('no_violation')}
      >
        <ReasonInput suggestions={DISMISSAL_REASONS} />
      </ActionButton>
      {hasAccount && (
        <ActionButton
          label="Warn"
          shortcut="w"
          title={`Warn ${getMemberName(subject)}`}
          description="They keep their account, and aren’t told who reported them."
          successMessage="Warning sent."
          {...buildOutcomeProps('member_warned')}
        >
          <ReasonInput reader="the member" suggestions={VIOLATION_REASONS} />
        </ActionButton>
      )}
      {hasAccount && targetType === 'listing' && (
        <TakeDownButton shortcut="t" {...buildOutcomeProps('listing_taken_down')} />
      )}
      {subject.status === 'active' && (
        <SuspendButton member={subject} shortcut="s" {...buildOutcomeProps('member_suspended')} />
      )}
      {subject.status === 'suspended' && (
        <ActionButton
          label="Keep suspended"
          shortcut="s"
          color="error"
          title="Close under the current suspension"
          description="The member isn’t told again. The reporter is told that we took action."
          successMessage="Report closed."
          {...buildOutcomeProps('member_suspended')}
        >
          <ReasonInput suggestions={VIOLATION_REASONS} />
        </ActionButton>
      )}
    </>
  );
}
