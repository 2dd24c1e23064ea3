import { BookingRequestScreen } from '../../screens/BookingRequestScreen';
import { ListingDetailScreen } from '../../screens/ListingDetailScreen';

export const listingRoutes = [
  { name: 'ListingDetail', component: ListingDetailScreen, path: 'listings/:listingId' },
  { name: 'BookingRequest', component: BookingRequestScreen },
];
