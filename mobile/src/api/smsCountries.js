import { useApiQuery } from './useApiQuery';

/** Returns `[{ code, name, callingCode, exampleNumber }]`, the default first, or [] until loaded. */
export function useSmsCountries({ enabled }) {
  const { data } = useApiQuery({ queryKey: ['smsCountries'], url: '/sms-countries', enabled });
  return data?.items ?? [];
}
