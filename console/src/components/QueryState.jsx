import ErrorOutlined from '@mui/icons-material/ErrorOutlineOutlined';
import { Button, Skeleton, Stack } from '@mui/material';
import { EmptyState } from './EmptyState';

const SKELETON_WIDTHS = ['45%', '90%', '75%', '60%'];

/** Shows a skeleton or an error with a retry until `query` has data for `children`, a function. */
export function QueryState({ query, children }) {
  if (query.data) return children(query.data);
  if (query.error) {
    const retryButton = <Button onClick={() => query.refetch()}>Try again</Button>;
    return (
      <EmptyState
        Icon={ErrorOutlined}
        tone="bad"
        title="That didn’t load"
        message={query.error.message}
        action={retryButton}
      />
    );
  }
  return (
    <Stack role="progressbar" aria-label="Loading" gap={1} sx={{ p: 2.5 }}>
      {SKELETON_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={28} />
      ))}
    </Stack>
  );
}
