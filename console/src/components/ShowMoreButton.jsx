import { Button } from '@mui/material';

export function ShowMoreButton({ query, label = 'Show more' }) {
  if (!query.hasNextPage) return null;
  return (
    <Button fullWidth loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
      {query.isFetchNextPageError ? 'That didn’t load. Try again' : label}
    </Button>
  );
}
