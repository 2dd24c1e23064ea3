import { useSearchParams } from 'react-router-dom';

/** A filter that lives in the URL, so that going back or sharing a link keeps it. */
export function useUrlFilter() {
  const [searchParams, setSearchParams] = useSearchParams();
  const filter = Object.fromEntries(searchParams);

  function updateFilter(changes) {
    const entries = Object.entries({ ...filter, ...changes }).filter(([, value]) => value);
    setSearchParams(entries, { replace: true });
  }

  return [filter, updateFilter];
}
