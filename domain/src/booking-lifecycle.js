/** Each of these holds a spot, reveals the address, and blocks pausing and deletion. */
export const SPOT_HOLDING_STATUSES = ['approved', 'active', 'ending'];

/** The first charge has succeeded and the rental is not over. These reveal access instructions. */
export const RUNNING_STATUSES = ['active', 'ending'];

export const BOOKING_STATUS_GROUPS = {
  active: RUNNING_STATUSES,
  pending: ['requested', 'approved'],
  past: ['completed', 'cancelled', 'declined', 'expired'],
};

export const BOOKING_STATUSES = Object.values(BOOKING_STATUS_GROUPS).flat();
export const BOOKING_ROLES = ['renter', 'host'];

const isUnexpired = (booking) => !booking.isExpired;
const isBeforeStart = (booking) => !booking.hasStarted;
const isPayable = (booking) => booking.isPastDue && !booking.isChargePending;

/** Every change to a booking. A guard reads flags that the server computes from its own clock. */
export const BOOKING_TRANSITIONS = [
  // from, event, actors, to, guard
  ['requested', 'approve', ['host'], 'approved', isUnexpired],
  ['requested', 'decline', ['host', 'system'], 'declined', isUnexpired],
  ['requested', 'withdraw', ['renter', 'system'], 'cancelled', isUnexpired],
  ['requested', 'expire', ['system'], 'expired'],

  ['approved', 'activate', ['system'], 'active'],
  ['approved', 'fail_first_charge', ['system'], 'cancelled'],

  ['active', 'pay', ['renter'], 'active', isPayable],
  ['active', 'renew', ['system'], 'active'],
  ['active', 'fail_renewal', ['system'], 'active'],
  ['active', 'exhaust_retries', ['system'], 'ending'],
  ['active', 'end', ['renter', 'host'], 'ending'],
  ['active', 'cancel', ['host'], 'cancelled', isBeforeStart],

  // A charge that was pending when the rental was ended can still succeed.
  ['ending', 'renew', ['system'], 'ending'],
  ['ending', 'cancel', ['host'], 'cancelled', isBeforeStart],
  ['ending', 'complete', ['system'], 'completed'],
].map(([from, event, actors, to, guard = () => true]) => ({ from, event, actors, to, guard }));

function listTransitions(booking, actor) {
  return BOOKING_TRANSITIONS.filter(
    ({ from, actors, guard }) =>
      from === booking.status && actors.includes(actor) && guard(booking),
  );
}

/** `booking` is `{ status, isExpired, hasStarted, isPastDue, isChargePending }`. */
export function findTransition(booking, event, actor) {
  return listTransitions(booking, actor).find((transition) => transition.event === event);
}

/** The events that the viewer of `booking`, as the API returns it, may cause. */
export function listBookingActions(booking) {
  return listTransitions(booking, booking.role).map(({ event }) => event);
}

export function isHoldingSpot(status) {
  return SPOT_HOLDING_STATUSES.includes(status);
}
