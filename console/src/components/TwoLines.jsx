import { Box, Typography } from '@mui/material';

export function TwoLines({ title, subtitle }) {
  return (
    <Box sx={{ flex: 1, minWidth: 0 }}>
      <Typography fontWeight={600} color="textPrimary" noWrap>
        {title}
      </Typography>
      <Typography variant="body2" color="textSecondary" noWrap>
        {subtitle}
      </Typography>
    </Box>
  );
}
