import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';

export const TAB_ROUTES = [
  {
    name: 'Search',
    getComponent: () => require('../../screens/SearchScreen').SearchScreen,
    path: 'search',
    icon: 'search',
  },
  {
    name: 'Inbox',
    getComponent: () => require('../../screens/InboxScreen').InboxScreen,
    path: 'inbox',
    icon: 'chatbubbles',
  },
  {
    name: 'Rentals',
    getComponent: () => require('../../screens/RentalsScreen').RentalsScreen,
    path: 'rentals',
    icon: 'cube',
  },
  {
    name: 'Account',
    getComponent: () => require('../../screens/AccountScreen').AccountScreen,
    path: APP_PATH_PATTERNS.account,
    icon: 'person-circle',
  },
];
