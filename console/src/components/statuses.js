import { LISTING_STATUS_LABELS } from '@stowhood/domain/listing-rules';
import { REPORT_OUTCOME_LABELS } from '@stowhood/domain/report-rules';

// Each function returns the props of a StatusChip.

const MEMBER_STATUSES = {
  active: { label: 'Active', tone: 'good' },
  suspended: { label: 'Suspended', tone: 'bad' },
  deleted: { label: 'Deleted' },
};

const IDENTITY_CHECK_STATUSES = {
  in_review: { label: 'In review', tone: 'caution' },
  verified: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
};

const BOOKING_STATUSES = {
  requested: { label: 'Requested', tone: 'accent' },
  approved: { label: 'Charging', tone: 'accent' },
  active: { label: 'Active', tone: 'good' },
  ending: { label: 'Ending', tone: 'caution' },
  completed: { label: 'Completed' },
  declined: { label: 'Declined' },
  cancelled: { label: 'Cancelled' },
  expired: { label: 'Expired' },
};

const PAYMENT_STATUSES = {
  pending: { label: 'Pending', tone: 'accent' },
  succeeded: { label: 'Paid', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
  refunded: { label: 'Refunded' },
};

const PAYOUT_STATUSES = {
  scheduled: { label: 'Scheduled', tone: 'accent' },
  paid: { label: 'Paid', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export function getMemberStatus({ status }) {
  return MEMBER_STATUSES[status];
}

export function getIdentityCheckStatus({ status }) {
  return IDENTITY_CHECK_STATUSES[status];
}

export function getListingStatus({ status, takedownReason }) {
  if (takedownReason) return { label: 'Taken down', tone: 'bad' };
  if (status === 'deleted') return { label: 'Deleted' };
  return { label: LISTING_STATUS_LABELS[status], tone: status === 'active' ? 'good' : 'neutral' };
}

export function getBookingStatus({ status, isPastDue }) {
  return isPastDue ? { label: 'Past due', tone: 'bad' } : BOOKING_STATUSES[status];
}

export function getPaymentStatus({ status, chargedBackAt, isRefundPending }) {
  if (chargedBackAt) return { label: 'Charged back', tone: 'bad' };
  return isRefundPending ? { label: 'Refunding', tone: 'accent' } : PAYMENT_STATUSES[status];
}

export function getPayoutStatus({ status }) {
  return PAYOUT_STATUSES[status];
}

export function getClaimStatus({ status, isAwaitingAnswer }) {
  if (status === 'approved') return { label: 'Approved', tone: 'good' };
  if (status === 'denied') return { label: 'Denied', tone: 'bad' };
  if (isAwaitingAnswer) return { label: 'Awaiting reply', tone: 'caution' };
  return { label: status === 'open' ? 'Open' : 'Replied', tone: 'accent' };
}

export function getReportStatus({ outcome }) {
  if (!outcome) return { label: 'Open', tone: 'accent' };
  return {
    label: REPORT_OUTCOME_LABELS[outcome],
    tone: outcome === 'no_violation' ? 'neutral' : 'bad',
  };
}
