import { useApiMutation } from './useApiMutation';

/** The result's `subject` is the member behind the reported profile, listing or message. */
export function useFileReport() {
  return useApiMutation({ buildRequest: (data) => ({ method: 'POST', url: '/reports', data }) });
}
