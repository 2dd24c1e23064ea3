import { format } from 'date-fns/format';
import { useStartIdentityCheck, VERIFICATION_RESOURCES } from '../../../api/verification';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { Timeline } from '../../../components/ui/Timeline';
import { useHostedPage } from '../../../hooks/useHostedPage';
import { CheckCard } from './CheckCard';

const CONTENT_BY_STATUS = {
  not_started: {
    description:
      'So hosts and renters know who they’re meeting. Use a US driver’s license, state ID or passport, and a selfie.',
    actionLabel: 'Start',
    accessibleLabel: 'Start ID check',
  },
  in_progress: {
    description: 'Your photos haven’t been sent for review. If you closed the page, start again.',
    actionLabel: 'Start again',
  },
  in_review: {},
  verified: { description: 'Our staff matched your ID to your selfie.' },
  rejected: { actionLabel: 'Try again' },
};

const REVIEW_STEPS = [
  { title: 'Photos received', state: 'done' },
  {
    title: 'Staff review',
    detail: 'A person compares your ID with your selfie.',
    state: 'current',
  },
  { title: 'Badge on your profile', state: 'upcoming' },
];

function describeAttempts({ remainingAttempts, nextAttemptAt }) {
  if (nextAttemptAt) return `You can try again on ${format(nextAttemptAt, "MMM d 'at' h:mm a")}.`;
  return `${remainingAttempts} ${remainingAttempts === 1 ? 'try' : 'tries'} left today`;
}

export function IdentityCheckCard({ status }) {
  const { idStatus } = status;
  const { description, actionLabel, accessibleLabel = actionLabel } = CONTENT_BY_STATUS[idStatus];
  const startCheck = useStartIdentityCheck();
  const openHostedPage = useHostedPage(VERIFICATION_RESOURCES);

  function openIdentityFlow() {
    startCheck.mutate(undefined, { onSuccess: ({ url }) => openHostedPage(url) });
  }

  return (
    <CheckCard icon="id-card-outline" title="Photo ID" status={idStatus} description={description}>
      {idStatus === 'in_review' && <Timeline steps={REVIEW_STEPS} />}
      {idStatus === 'rejected' && <Notice tone="bad" message={status.rejectionReason} />}
      {actionLabel && (
        <Button
          label={actionLabel}
          aria-label={accessibleLabel}
          variant={status.phoneVerified ? 'primary' : 'secondary'}
          size="small"
          isDisabled={status.remainingAttempts === 0}
          isLoading={startCheck.isPending}
          onPress={openIdentityFlow}
        />
      )}
      {idStatus === 'rejected' && (
        <Text variant="small" tone="quiet" align="center">
          {describeAttempts(status)}
        </Text>
      )}
      {actionLabel && startCheck.error && <Notice tone="bad" message={startCheck.error.message} />}
    </CheckCard>
  );
}
