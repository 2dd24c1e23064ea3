import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';

export const hostingRoutes = [
  {
    name: 'MyListings',
    getComponent: () => require('../../screens/MyListingsScreen').MyListingsScreen,
    path: APP_PATH_PATTERNS.myListings,
  },
  {
    name: 'ListingEditor',
    getComponent: () => require('../../screens/ListingEditorScreen').ListingEditorScreen,
  },
];
