import AccountBalanceOutlined from '@mui/icons-material/AccountBalanceOutlined';
import AdminPanelSettingsOutlined from '@mui/icons-material/AdminPanelSettingsOutlined';
import BadgeOutlined from '@mui/icons-material/BadgeOutlined';
import EventOutlined from '@mui/icons-material/EventOutlined';
import FlagOutlined from '@mui/icons-material/FlagOutlined';
import HistoryOutlined from '@mui/icons-material/HistoryOutlined';
import PeopleOutlined from '@mui/icons-material/PeopleOutlined';
import ShieldOutlined from '@mui/icons-material/ShieldOutlined';
import SpaceDashboardOutlined from '@mui/icons-material/SpaceDashboardOutlined';
import WarehouseOutlined from '@mui/icons-material/WarehouseOutlined';

export const HOME_SECTION = { resource: '', label: 'Home', Icon: SpaceDashboardOutlined };

export const QUEUE_SECTIONS = [
  { resource: 'identity-checks', label: 'ID checks', Icon: BadgeOutlined },
  { resource: 'reports', label: 'Reports', Icon: FlagOutlined },
  { resource: 'claims', label: 'Claims', Icon: ShieldOutlined },
  { resource: 'failed-payouts', label: 'Failed payouts', Icon: AccountBalanceOutlined },
];

export const RECORD_SECTIONS = [
  { resource: 'members', label: 'Members', Icon: PeopleOutlined, shortcut: 'm' },
  { resource: 'listings', label: 'Listings', Icon: WarehouseOutlined, shortcut: 'l' },
  { resource: 'bookings', label: 'Bookings', Icon: EventOutlined, shortcut: 'b' },
];

export const ADMIN_SECTIONS = [
  { resource: 'team', label: 'Team', Icon: AdminPanelSettingsOutlined },
  { resource: 'audit-log', label: 'Audit log', Icon: HistoryOutlined },
];
