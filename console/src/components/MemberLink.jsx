import { Avatar } from '@mui/material';
import { TONE_STYLES } from '../theme/themes';
import { RecordLink } from './RecordLink';
import { StatusChip } from './StatusChip';
import { TwoLines } from './TwoLines';

export function getMemberName(member) {
  return member.displayName || 'New member';
}

export function MemberAvatar({ member, size = 36 }) {
  const [initial] = getMemberName(member);
  return (
    <Avatar
      aria-hidden
      alt=""
      src={member.photoUrl ?? undefined}
      sx={{
        ...TONE_STYLES.accent,
        width: size,
        height: size,
        fontSize: size * 0.42,
        fontWeight: 600,
      }}
    >
      {initial.toUpperCase()}
    </Avatar>
  );
}

export function MemberLink({ member, caption, showsSuspension = true }) {
  return (
    <RecordLink
      resource="members"
      id={member.id}
      sx={{ display: 'flex', alignItems: 'center', gap: 1.5, minWidth: 0 }}
    >
      <MemberAvatar member={member} />
      <TwoLines title={getMemberName(member)} subtitle={caption} />
      {showsSuspension && member.status === 'suspended' && (
        <StatusChip label="Suspended" tone="bad" />
      )}
    </RecordLink>
  );
}
