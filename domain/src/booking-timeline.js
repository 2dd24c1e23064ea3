export const BOOKING_TIMELINE_STEPS = {
  request: { title: 'Requested', state: 'done' },
  approve: { title: 'Approved by the host', state: 'done' },
  activate: { title: 'First payment made', state: 'done' },
  end: { title: 'Notice given', state: 'done' },
  complete: { title: 'Completed', state: 'done' },
  decline: { title: 'Declined', state: 'failed' },
  withdraw: { title: 'Withdrawn', state: 'failed' },
  expire: { title: 'Expired without an answer', state: 'failed' },
  fail_first_charge: { title: 'First payment failed', state: 'failed' },
  exhaust_retries: { title: 'Ended for non-payment', state: 'failed' },
  cancel: { title: 'Cancelled by the host', state: 'failed' },
};
