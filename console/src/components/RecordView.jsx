import { Box, Stack, Typography } from '@mui/material';
import { StatusChip } from './StatusChip';

/** One record, under a header that keeps its `actions` in reach while the rest scrolls. */
export function RecordView({ avatar, title, subtitle, status, actions, children }) {
  return (
    <Stack sx={{ height: '100%' }}>
      <Stack
        direction="row"
        alignItems="center"
        flexWrap="wrap"
        gap={2}
        sx={{ px: 3, py: 2, bgcolor: 'background.paper', borderBottom: 1, borderColor: 'divider' }}
      >
        {avatar}
        <Box sx={{ flex: '1 1 260px', minWidth: 0 }}>
          <Stack direction="row" alignItems="center" gap={1.5}>
            <Typography variant="h2" noWrap>
              {title}
            </Typography>
            {status && <StatusChip {...status} />}
          </Stack>
          <Typography color="textSecondary" noWrap>
            {subtitle}
          </Typography>
        </Box>
        <Stack direction="row" gap={1} flexWrap="wrap">
          {actions}
        </Stack>
      </Stack>
      <Stack gap={2} tabIndex={0} sx={{ flex: 1, p: 3, overflowY: 'auto' }}>
        {children}
      </Stack>
    </Stack>
  );
}
