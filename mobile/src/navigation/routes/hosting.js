import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';
import { ListingEditorScreen } from '../../screens/ListingEditorScreen';
import { MyListingsScreen } from '../../screens/MyListingsScreen';

export const hostingRoutes = [
  { name: 'MyListings', component: MyListingsScreen, path: APP_PATH_PATTERNS.myListings },
  { name: 'ListingEditor', component: ListingEditorScreen },
];
