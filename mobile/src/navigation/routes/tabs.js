import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';
import { AccountScreen } from '../../screens/AccountScreen';
import { InboxScreen } from '../../screens/InboxScreen';
import { RentalsScreen } from '../../screens/RentalsScreen';
import { SearchScreen } from '../../screens/SearchScreen';

export const TAB_ROUTES = [
  { name: 'Search', component: SearchScreen, path: 'search', icon: 'search' },
  { name: 'Inbox', component: InboxScreen, path: 'inbox', icon: 'chatbubbles' },
  { name: 'Rentals', component: RentalsScreen, path: 'rentals', icon: 'cube' },
  {
    name: 'Account',
    component: AccountScreen,
    path: APP_PATH_PATTERNS.account,
    icon: 'person-circle',
  },
];
