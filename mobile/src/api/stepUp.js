import { useApiMutation } from './useApiMutation';

/** Resolves to `{ email | phone, resendAfterSeconds }`. */
export function useSendStepUpCode() {
  return useApiMutation({ buildRequest: () => ({ method: 'POST', url: '/auth/step-up' }) });
}

/** Variables: `{ code }`. */
export function useConfirmStepUpCode() {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'POST', url: '/auth/step-up/confirm', data }),
  });
}
