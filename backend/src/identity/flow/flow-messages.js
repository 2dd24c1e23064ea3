import { IDENTITY_LINK_TTL_MINUTES } from '@stowhood/domain/identity';
import { describeRejection } from '../describe-rejection.js';

const NEW_LINK_ADVICE = 'For a new one, open Verification in the app and start the ID check again.';

export const LINK_FAILURE_MESSAGES = {
  expired: {
    icon: 'clock',
    tone: 'caution',
    title: 'This link has expired',
    message: `A link works for ${IDENTITY_LINK_TTL_MINUTES} minutes. ${NEW_LINK_ADVICE}`,
  },
  used: {
    icon: 'lock',
    tone: 'caution',
    title: 'This link was already used',
    message: `To keep your ID safe, a link opens only once. ${NEW_LINK_ADVICE}`,
  },
};

const OUTCOME_MESSAGES = {
  in_review: {
    icon: 'check',
    tone: 'good',
    title: 'Sent for review',
    message:
      'Someone on our team will compare your ID with your selfie. We’ll tell you as soon as that’s done.',
  },
  verified: {
    icon: 'check',
    tone: 'good',
    title: 'Your ID is verified',
    message: 'The badge now shows on your profile.',
  },
};

/** The message page of a check that is no longer in progress. */
export function getOutcomeMessage(check) {
  if (check.status !== 'rejected') return OUTCOME_MESSAGES[check.status];
  const title = 'We couldn’t verify your ID';
  return { icon: 'alert', tone: 'bad', title, message: describeRejection(check) };
}
