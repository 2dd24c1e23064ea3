import { Stack } from '@mui/material';

/** A main column and a narrower `aside`, which drops below it in a narrow window. */
export function Columns({ aside, children }) {
  return (
    <Stack direction="row" gap={2} flexWrap="wrap" alignItems="flex-start">
      <Stack gap={2} sx={{ flex: '4 1 400px', minWidth: 0 }}>
        {children}
      </Stack>
      <Stack gap={2} sx={{ flex: '1 1 320px', minWidth: 0 }}>
        {aside}
      </Stack>
    </Stack>
  );
}
