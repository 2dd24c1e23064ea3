import { useQuery } from '@tanstack/react-query';
import { fetchStaffBlob } from '../api/client';

// Unlike an object URL, a data URL is freed together with its query.
function readAsDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Each fetch is logged as a view, so an image is fetched once per showing and never cached. */
export function useIdentityImage(checkId, kind) {
  return useQuery({
    queryKey: ['identity-images', checkId, kind],
    queryFn: async () =>
      readAsDataUrl(await fetchStaffBlob(`identity-checks/${checkId}/images/${kind}`)),
    staleTime: 'static',
    gcTime: 0,
  });
}
