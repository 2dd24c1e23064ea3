import { EmailCheckScreen, PhoneCheckScreen } from '../../screens/ContactCheckScreen';
import { SignInSecurityScreen } from '../../screens/SignInSecurityScreen';
import { VerificationScreen } from '../../screens/VerificationScreen';

export const verificationRoutes = [
  { name: 'Verification', component: VerificationScreen, path: 'verification' },
  { name: 'PhoneCheck', component: PhoneCheckScreen },
  { name: 'EmailCheck', component: EmailCheckScreen },
  { name: 'SignInSecurity', component: SignInSecurityScreen, path: 'sign-in-security' },
];
