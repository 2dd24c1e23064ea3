import { Button } from '../ui/Button';

/** Loads the next page of a `usePagedQuery` result. Renders nothing after the last page. */
export function ShowMoreButton({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label="Show more"
      variant="quiet"
      size="small"
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
