import { Box, Stack, Typography } from '@mui/material';
import { LOGO_PATH } from '@stowhood/domain/logo';
import { PALETTES } from '@stowhood/domain/palette';
import { toSvgUrl } from '../components/formats';

const { accent, onAccent } = PALETTES.light;
const LOGO_URL = toSvgUrl(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
    <rect width="64" height="64" rx="18" fill="${accent}"/>
    <path d="${LOGO_PATH}" fill="${onAccent}" fill-rule="evenodd"/>
  </svg>`,
);

export function Favicon() {
  return <link rel="icon" href={LOGO_URL} />;
}

export function Logo() {
  return (
    <Stack direction="row" spacing={1.5} alignItems="center">
      <img src={LOGO_URL} alt="" width={40} height={40} />
      <Box>
        <Typography variant="h3" component="p" lineHeight={1.2}>
          Stowhood
        </Typography>
        <Typography variant="body2" color="textSecondary">
          Support console
        </Typography>
      </Box>
    </Stack>
  );
}
