import { accountRoutes } from './account';
import { claimsRoutes } from './claims';
import { hostingRoutes } from './hosting';
import { listingRoutes } from './listing';
import { messagingRoutes } from './messaging';
import { rentalsRoutes } from './rentals';
import { searchRoutes } from './search';
import { verificationRoutes } from './verification';

/**
 * The screens pushed over the tabs, each `{ name, getComponent, path?, options?, isPublic? }`.
 * `getComponent` requires the screen, so that its modules are not evaluated at launch.
 * `path` is its link pattern, such as 'rentals/:bookingId'. An `isPublic` screen also opens before
 * sign-in. Avoid modal `presentation` in `options`: on iOS it would cover dialogs and toasts.
 */
export const FEATURE_ROUTES = [
  ...searchRoutes,
  ...listingRoutes,
  ...hostingRoutes,
  ...verificationRoutes,
  ...messagingRoutes,
  ...rentalsRoutes,
  ...claimsRoutes,
  ...accountRoutes,
];

export const PUBLIC_ROUTES = FEATURE_ROUTES.filter((route) => route.isPublic);
