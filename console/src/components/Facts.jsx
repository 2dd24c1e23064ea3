import { Box, Typography } from '@mui/material';
import { Fragment } from 'react';

/** `items` is a list of `[label, value]`. Items with no value are left out. */
export function Facts({ items }) {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'max-content minmax(0, 1fr)',
        columnGap: 2,
        rowGap: 1,
        m: 0,
      }}
    >
      {items
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Fragment key={label}>
            <Typography component="dt" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" whiteSpace="pre-wrap">
              {value}
            </Typography>
          </Fragment>
        ))}
    </Box>
  );
}
