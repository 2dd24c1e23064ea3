import { REJECTION_REASONS } from '@stowhood/domain/identity';

/** The reason for a rejected check in the member's words, with the staff's note if there is one. */
export function describeRejection({ rejectionReason, rejectionNote }) {
  return [REJECTION_REASONS[rejectionReason].message, rejectionNote].filter(Boolean).join(' ');
}
