import { Avatar, Card, CardActionArea, Stack, Typography } from '@mui/material';
import { formatCappedCount } from '@stowhood/domain/staff-rules';
import { Link } from 'react-router-dom';
import { getMemberName } from '../components/MemberLink';
import { StatusChip } from '../components/StatusChip';
import { WaitingTime } from '../components/WaitingTime';
import { TONE_STYLES } from '../theme/themes';

export function QueueCard({ resource, label, Icon, count, oldest }) {
  return (
    <Card>
      <CardActionArea component={Link} to={`/${resource}`} sx={{ p: 2.5 }}>
        <Stack direction="row" alignItems="center" gap={1.5}>
          <Avatar sx={{ ...TONE_STYLES.accent, width: 36, height: 36 }}>
            <Icon fontSize="small" />
          </Avatar>
          <Typography variant="h3" component="h2">
            {label}
          </Typography>
        </Stack>
        <Typography variant="h1" component="p" fontSize={40} sx={{ my: 1.5 }}>
          {formatCappedCount(count)}
        </Typography>
        <Stack direction="row" alignItems="center" justifyContent="space-between" gap={1}>
          <Typography variant="body2" color="textSecondary" noWrap>
            {oldest ? `Oldest: ${getMemberName(oldest.member)}` : 'No one is waiting'}
          </Typography>
          {oldest ? (
            <WaitingTime since={oldest.waitingSince} />
          ) : (
            <StatusChip label="All clear" tone="good" />
          )}
        </Stack>
      </CardActionArea>
    </Card>
  );
}
