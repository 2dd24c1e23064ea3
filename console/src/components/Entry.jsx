import { Stack, Typography } from '@mui/material';
import { formatDateTime } from './formats';

/** A dated piece of text: a note, a message or a record. */
export function Entry({ title, createdAt, text, children }) {
  return (
    <Stack gap={0.75}>
      <Stack
        direction="row"
        justifyContent="space-between"
        alignItems="baseline"
        columnGap={2}
        flexWrap="wrap"
      >
        <Typography fontWeight={600}>{title}</Typography>
        <Typography variant="body2" color="textSecondary">
          {formatDateTime(createdAt)}
        </Typography>
      </Stack>
      {text && <Typography whiteSpace="pre-wrap">{text}</Typography>}
      {children}
    </Stack>
  );
}
