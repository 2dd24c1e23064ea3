import { Chip } from '@mui/material';
import { TONE_STYLES } from '../theme/themes';

export function StatusChip({ label, tone = 'neutral' }) {
  return (
    <Chip
      component="span"
      size="small"
      label={label}
      sx={{ ...TONE_STYLES[tone], fontSize: 12, fontWeight: 600, flexShrink: 0 }}
    />
  );
}
