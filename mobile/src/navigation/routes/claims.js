import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';
import { ClaimAnswerScreen } from '../../screens/ClaimAnswerScreen';
import { ClaimDetailScreen } from '../../screens/ClaimDetailScreen';
import { FileClaimScreen } from '../../screens/FileClaimScreen';
import { ReportScreen } from '../../screens/ReportScreen';

export const claimsRoutes = [
  { name: 'FileClaim', component: FileClaimScreen },
  { name: 'ClaimDetail', component: ClaimDetailScreen, path: APP_PATH_PATTERNS.claim },
  { name: 'ClaimAnswer', component: ClaimAnswerScreen },
  { name: 'Report', component: ReportScreen },
];
