import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';
import { EmailCheckScreen, PhoneCheckScreen } from '../../screens/ContactCheckScreen';
import { SignInSecurityScreen } from '../../screens/SignInSecurityScreen';
import { VerificationScreen } from '../../screens/VerificationScreen';

export const verificationRoutes = [
  { name: 'Verification', component: VerificationScreen, path: APP_PATH_PATTERNS.verification },
  { name: 'PhoneCheck', component: PhoneCheckScreen },
  { name: 'EmailCheck', component: EmailCheckScreen },
  {
    name: 'SignInSecurity',
    component: SignInSecurityScreen,
    path: APP_PATH_PATTERNS.signInSecurity,
  },
];
