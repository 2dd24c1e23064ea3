import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';

export const verificationRoutes = [
  {
    name: 'Verification',
    getComponent: () => require('../../screens/VerificationScreen').VerificationScreen,
    path: APP_PATH_PATTERNS.verification,
  },
  {
    name: 'PhoneCheck',
    getComponent: () => require('../../screens/ContactCheckScreen').PhoneCheckScreen,
  },
  {
    name: 'EmailCheck',
    getComponent: () => require('../../screens/ContactCheckScreen').EmailCheckScreen,
  },
  {
    name: 'SignInSecurity',
    getComponent: () => require('../../screens/SignInSecurityScreen').SignInSecurityScreen,
    path: APP_PATH_PATTERNS.signInSecurity,
  },
];
