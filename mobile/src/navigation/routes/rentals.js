import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';
import { EarningsScreen } from '../../screens/EarningsScreen';
import { HandoverScreen } from '../../screens/HandoverScreen';
import { PaymentMethodsScreen } from '../../screens/PaymentMethodsScreen';
import { ReceiptScreen } from '../../screens/ReceiptScreen';
import { RentalDetailScreen } from '../../screens/RentalDetailScreen';
import { WriteReviewScreen } from '../../screens/WriteReviewScreen';

export const rentalsRoutes = [
  { name: 'RentalDetail', component: RentalDetailScreen, path: APP_PATH_PATTERNS.rental },
  { name: 'Receipt', component: ReceiptScreen },
  { name: 'Handover', component: HandoverScreen },
  { name: 'WriteReview', component: WriteReviewScreen },
  {
    name: 'PaymentMethods',
    component: PaymentMethodsScreen,
    path: APP_PATH_PATTERNS.paymentMethods,
  },
  { name: 'Earnings', component: EarningsScreen, path: APP_PATH_PATTERNS.earnings },
];
