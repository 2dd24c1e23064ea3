import { Avatar, Stack, Typography } from '@mui/material';
import { TONE_STYLES } from '../theme/themes';

export function EmptyState({ Icon, tone = 'accent', title, message, action }) {
  return (
    <Stack
      alignItems="center"
      justifyContent="center"
      gap={1}
      sx={{ height: '100%', p: 5, textAlign: 'center' }}
    >
      <Avatar sx={{ ...TONE_STYLES[tone], width: 64, height: 64, mb: 1 }}>
        <Icon fontSize="large" />
      </Avatar>
      <Typography variant="h2">{title}</Typography>
      <Typography color="textSecondary">{message}</Typography>
      {action}
    </Stack>
  );
}
