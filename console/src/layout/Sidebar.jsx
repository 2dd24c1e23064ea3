import DarkModeOutlined from '@mui/icons-material/DarkModeOutlined';
import LightModeOutlined from '@mui/icons-material/LightModeOutlined';
import LogoutOutlined from '@mui/icons-material/LogoutOutlined';
import { Box, IconButton, ListItemButton, Stack, Tooltip, Typography } from '@mui/material';
import { formatCappedCount, STAFF_ROLE_LABELS } from '@stowhood/domain/staff-rules';
import { CanAccess, useGetIdentity, useLogout, useTheme } from 'react-admin';
import { Link, useLocation, useNavigate } from 'react-router-dom';
import { useOverview } from '../api/useOverview';
import { ShortcutKey, useShortcut } from '../components/shortcuts';
import { StatusChip } from '../components/StatusChip';
import { TwoLines } from '../components/TwoLines';
import { Logo } from './Logo';
import { ADMIN_SECTIONS, HOME_SECTION, QUEUE_SECTIONS, RECORD_SECTIONS } from './sections';

export function Sidebar() {
  return (
    <Stack
      component="nav"
      aria-label="Sections"
      gap={2}
      sx={{
        width: 232,
        flexShrink: 0,
        p: 1.5,
        overflowY: 'auto',
        bgcolor: 'background.paper',
        borderRight: 1,
        borderColor: 'divider',
      }}
    >
      <Box sx={{ px: 1, pt: 1 }}>
        <Logo />
      </Box>
      <div>
        <SectionLink {...HOME_SECTION} />
      </div>
      <SectionGroup title="Queues" sections={QUEUE_SECTIONS} />
      <SectionGroup title="Look up" sections={RECORD_SECTIONS} />
      <CanAccess resource="team" action="list">
        <SectionGroup title="Admin" sections={ADMIN_SECTIONS} />
      </CanAccess>
      <StaffFooter />
    </Stack>
  );
}

function SectionGroup({ title, sections }) {
  return (
    <div>
      <Typography variant="body2" color="textSecondary" sx={{ px: 1.5, mb: 0.5 }}>
        {title}
      </Typography>
      {sections.map((section) => (
        <SectionLink key={section.resource} {...section} />
      ))}
    </div>
  );
}

function SectionLink({ resource, label, Icon, shortcut }) {
  const navigate = useNavigate();
  useShortcut(shortcut, () => navigate(`/${resource}`));
  const isCurrent = useLocation().pathname.split('/')[1] === resource;
  const waitingCount = useOverview('queues').data?.queues[resource]?.count;
  return (
    <ListItemButton
      component={Link}
      to={`/${resource}`}
      selected={isCurrent}
      aria-keyshortcuts={shortcut}
      aria-current={isCurrent ? 'page' : undefined}
      sx={{ height: 40, color: isCurrent ? 'tokens.accentText' : 'text.primary' }}
    >
      <Icon fontSize="small" />
      <Typography fontWeight={isCurrent ? 600 : 500} flex={1} noWrap>
        {label}
      </Typography>
      {waitingCount > 0 && <StatusChip tone="accent" label={formatCappedCount(waitingCount)} />}
      {shortcut && <ShortcutKey shortcut={shortcut} />}
    </ListItemButton>
  );
}

function StaffFooter() {
  const { identity } = useGetIdentity();
  const [mode, setMode] = useTheme();
  const signOut = useLogout();
  const otherMode = mode === 'dark' ? 'light' : 'dark';
  return (
    <Stack
      direction="row"
      alignItems="center"
      sx={{ mt: 'auto', pt: 1.5, pl: 1.5, borderTop: 1, borderColor: 'divider' }}
    >
      <TwoLines title={identity?.name} subtitle={STAFF_ROLE_LABELS[identity?.role]} />
      <Tooltip title={`Use the ${otherMode} theme`}>
        <IconButton onClick={() => setMode(otherMode)}>
          {mode === 'dark' ? (
            <LightModeOutlined fontSize="small" />
          ) : (
            <DarkModeOutlined fontSize="small" />
          )}
        </IconButton>
      </Tooltip>
      <Tooltip title="Sign out">
        <IconButton onClick={() => signOut()}>
          <LogoutOutlined fontSize="small" />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}
