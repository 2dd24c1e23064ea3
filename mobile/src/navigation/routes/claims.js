import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';

export const claimsRoutes = [
  {
    name: 'FileClaim',
    getComponent: () => require('../../screens/FileClaimScreen').FileClaimScreen,
  },
  {
    name: 'ClaimDetail',
    getComponent: () => require('../../screens/ClaimDetailScreen').ClaimDetailScreen,
    path: APP_PATH_PATTERNS.claim,
  },
  {
    name: 'ClaimAnswer',
    getComponent: () => require('../../screens/ClaimAnswerScreen').ClaimAnswerScreen,
  },
  { name: 'Report', getComponent: () => require('../../screens/ReportScreen').ReportScreen },
];
