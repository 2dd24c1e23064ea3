import { addCalendarDays, formatCalendarDate } from './calendar-dates.js';
import { formatPrice } from './money.js';

export const CLAIM_WINDOW_DAYS = 30;
export const HOST_GUARANTEE_CENTS = 100_000_000;

/** Only an admin takes a booking's approved claims past this. */
export const AGENT_APPROVAL_LIMIT_CENTS = 1_000_000;

export const CLAIMABLE_BOOKING_STATUSES = ['active', 'ending', 'completed'];
export const CLAIM_KIND_BY_ROLE = { host: 'host_guarantee', renter: 'renter_protection' };
export const CLAIM_KIND_LABELS = {
  host_guarantee: 'Host guarantee',
  renter_protection: 'Protection plan',
};

export const CLAIM_RULES = {
  description: { label: 'Description', minLength: 1, maxLength: 2000 },
  amountCents: {
    label: 'Amount',
    min: 1,
    max: HOST_GUARANTEE_CENTS,
    isInteger: true,
    format: formatPrice,
  },
  photoIds: { maxCount: 10, maxCountMessage: 'You can add up to 10 photos.' },
  question: { label: 'Question', minLength: 3, maxLength: 1000 },
  answer: { label: 'Your message', minLength: 1, maxLength: 2000 },
};

export function buildClaimAmountRule(maxCents) {
  return { ...CLAIM_RULES.amountCents, max: maxCents };
}

export function sumApprovedCents(claims) {
  return claims.reduce((sum, { approvedCents }) => sum + (approvedCents ?? 0), 0);
}

/** `claims` are all of the booking's claims. Each kind has its own limit. */
export function computeCoverage({ planCoverageCents, claims }, kind) {
  const limitCents = kind === 'host_guarantee' ? HOST_GUARANTEE_CENTS : planCoverageCents;
  const approvedCents = sumApprovedCents(claims.filter((claim) => claim.kind === kind));
  return { limitCents, remainingCents: limitCents - approvedCents };
}

/** The most that an admin and an agent can approve of the undecided `claim`. */
export function computeApprovalLimits(booking, claim) {
  const admin = Math.min(claim.amountCents, computeCoverage(booking, claim.kind).remainingCents);
  const agentRemainingCents = AGENT_APPROVAL_LIMIT_CENTS - sumApprovedCents(booking.claims);
  return { admin, agent: Math.max(0, Math.min(admin, agentRemainingCents)) };
}

/**
 * What can be claimed on `today`, the date in the listing's time zone. `deadlineDate` is the last
 * day to file, once the rental has an end. `blocker` is `{ code, message }`, or null.
 */
export function computeClaimTerms(booking, kind, today) {
  const terms = {
    kind,
    planName: kind === 'renter_protection' ? booking.planName : null,
    deadlineDate: booking.endDate && addCalendarDays(booking.endDate, CLAIM_WINDOW_DAYS),
    ...computeCoverage(booking, kind),
  };
  return { ...terms, blocker: findBlocker(booking, terms, today) };
}

function findBlocker({ status, startDate }, { deadlineDate, limitCents, remainingCents }, today) {
  if (!CLAIMABLE_BOOKING_STATUSES.includes(status)) {
    return {
      code: 'booking_not_claimable',
      message: 'Only a rental that was paid for takes claims.',
    };
  }
  if (limitCents === 0) {
    return {
      code: 'no_protection_plan',
      message: 'This rental has no protection plan, so your items aren’t covered by Stowhood.',
    };
  }
  if (today < startDate) {
    return {
      code: 'rental_not_started',
      message: `Coverage begins on ${formatCalendarDate(startDate)}, when the rental starts.`,
    };
  }
  if (deadlineDate && today > deadlineDate) {
    return {
      code: 'claim_window_closed',
      message: `The last day to file was ${formatCalendarDate(deadlineDate)}, ${CLAIM_WINDOW_DAYS} days after the rental ended.`,
    };
  }
  if (remainingCents === 0) {
    return {
      code: 'coverage_exhausted',
      message: `Approved claims have reached this rental’s limit of ${formatPrice(limitCents)}.`,
    };
  }
  return null;
}
