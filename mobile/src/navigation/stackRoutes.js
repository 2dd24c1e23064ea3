import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TermsUpdateScreen } from '../screens/TermsUpdateScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { FEATURE_ROUTES, PUBLIC_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

export const SIGNED_OUT_ROUTES = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  ...PUBLIC_ROUTES,
];

export const ONBOARDING_ROUTES = [
  { name: 'ProfileSetup', component: ProfileSetupScreen },
  ...PUBLIC_ROUTES,
];

export const SIGNED_IN_ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  {
    name: 'TermsUpdate',
    component: TermsUpdateScreen,
    options: { animation: 'slide_from_bottom' },
  },
  ...FEATURE_ROUTES,
];
