import { Box, Stack, Typography } from '@mui/material';

export function Page({ title, subtitle, action, children }) {
  return (
    <Box sx={{ height: '100%', overflowY: 'auto' }}>
      <Stack gap={2} sx={{ maxWidth: 1320, mx: 'auto', p: 3 }}>
        <Stack direction="row" alignItems="center" justifyContent="space-between" gap={2}>
          <div>
            <Typography variant="h1">{title}</Typography>
            <Typography color="textSecondary" sx={{ mt: 0.5 }}>
              {subtitle}
            </Typography>
          </div>
          {action}
        </Stack>
        {children}
      </Stack>
    </Box>
  );
}
