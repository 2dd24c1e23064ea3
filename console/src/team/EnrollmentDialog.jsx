import { Button, Dialog, Stack, Typography } from '@mui/material';
import { useId } from 'react';
import { renderSVG } from 'uqr';
import { toSvgUrl } from '../components/formats';

export function EnrollmentDialog({ enrollment: { name, totpSecret, totpUri }, onClose }) {
  const titleId = useId();
  return (
    <Dialog open aria-labelledby={titleId} maxWidth="xs">
      <Stack alignItems="center" gap={2} sx={{ p: 3, textAlign: 'center' }}>
        <Typography id={titleId} variant="h2">
          Authenticator for {name}
        </Typography>
        <Typography color="textSecondary">
          Have them scan this code or type the key. It’s shown only once. Don’t send it by e-mail,
          which is their other sign-in step.
        </Typography>
        <img
          src={toSvgUrl(renderSVG(totpUri, { border: 4 }))}
          alt="QR code for an authenticator app"
          width={220}
          height={220}
        />
        <Typography component="code" fontFamily="monospace" sx={{ userSelect: 'all' }}>
          {totpSecret}
        </Typography>
        <Button variant="contained" onClick={onClose} fullWidth>
          Done
        </Button>
      </Stack>
    </Dialog>
  );
}
