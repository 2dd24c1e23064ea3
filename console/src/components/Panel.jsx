import { Card, Stack, Typography } from '@mui/material';

/** `isFlush` drops the body's padding, for a table. */
export function Panel({ title, action, isFlush = false, children }) {
  return (
    <Card component="section" aria-label={title} sx={{ minWidth: 0, flexShrink: 0 }}>
      <Stack
        direction="row"
        alignItems="center"
        justifyContent="space-between"
        gap={2}
        sx={{ px: 2.5, pt: 2, pb: isFlush ? 0.5 : 1.5 }}
      >
        <Typography variant="h3">{title}</Typography>
        {action}
      </Stack>
      {isFlush ? (
        children
      ) : (
        <Stack gap={2} sx={{ px: 2.5, pb: 2.5 }}>
          {children}
        </Stack>
      )}
    </Card>
  );
}
