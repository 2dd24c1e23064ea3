import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';

export const rentalsRoutes = [
  {
    name: 'RentalDetail',
    getComponent: () => require('../../screens/RentalDetailScreen').RentalDetailScreen,
    path: APP_PATH_PATTERNS.rental,
  },
  { name: 'Receipt', getComponent: () => require('../../screens/ReceiptScreen').ReceiptScreen },
  { name: 'Handover', getComponent: () => require('../../screens/HandoverScreen').HandoverScreen },
  {
    name: 'WriteReview',
    getComponent: () => require('../../screens/WriteReviewScreen').WriteReviewScreen,
  },
  {
    name: 'PaymentMethods',
    getComponent: () => require('../../screens/PaymentMethodsScreen').PaymentMethodsScreen,
    path: APP_PATH_PATTERNS.paymentMethods,
  },
  {
    name: 'Earnings',
    getComponent: () => require('../../screens/EarningsScreen').EarningsScreen,
    path: APP_PATH_PATTERNS.earnings,
  },
];
