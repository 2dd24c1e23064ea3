import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** The resources that change when a check passes. */
export const VERIFICATION_RESOURCES = ['me', 'users', 'verification'];

const OPEN_CHECK_POLL_INTERVAL_MS = 10_000;

// Live events announce a decision, but not a link that expires.
function getPollInterval({ state }) {
  const isCheckOpen = ['in_progress', 'in_review'].includes(state.data?.idStatus);
  return isCheckOpen && OPEN_CHECK_POLL_INTERVAL_MS;
}

/**
 * `data` is `{ phone, phoneVerified, idVerified, idStatus, rejectionReason, remainingAttempts,
 * nextAttemptAt }`.
 */
export function useVerificationStatus() {
  return useApiQuery({
    queryKey: ['verification'],
    url: '/verification/status',
    refetchInterval: getPollInterval,
  });
}

/** Resolves to `{ url }`, the single-use link to the hosted ID check. */
export function useStartIdentityCheck() {
  return useApiMutation({
    buildRequest: () => ({ method: 'POST', url: '/verification/start' }),
    invalidates: ['verification'],
  });
}

/** `channel` is 'phone' or 'email'. Variables: the number or address. */
export function useSendContactCode(channel) {
  return useApiMutation({
    buildRequest: (destination) => ({
      method: 'POST',
      url: `/verification/${channel}`,
      data: { [channel]: destination },
    }),
  });
}

/** Variables: `{ code }`. */
export function useConfirmContactCode(channel) {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'POST', url: `/verification/${channel}/confirm`, data }),
    invalidates: VERIFICATION_RESOURCES,
  });
}
