import { ListingEditorScreen } from '../../screens/ListingEditorScreen';
import { MyListingsScreen } from '../../screens/MyListingsScreen';

export const hostingRoutes = [
  { name: 'MyListings', component: MyListingsScreen, path: 'my-listings' },
  { name: 'ListingEditor', component: ListingEditorScreen },
];
