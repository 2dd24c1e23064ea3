export const listingRoutes = [
  {
    name: 'ListingDetail',
    getComponent: () => require('../../screens/ListingDetailScreen').ListingDetailScreen,
    path: 'listings/:listingId',
  },
  {
    name: 'BookingRequest',
    getComponent: () => require('../../screens/BookingRequestScreen').BookingRequestScreen,
  },
];
