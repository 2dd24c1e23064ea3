import { Button } from '../ui/Button';

/** Loads the next page of a `usePagedQuery` result. Renders nothing after the last page. */
export function ShowMoreButton({ query, label = 'Show more' }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      variant="quiet"
      size="small"
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
