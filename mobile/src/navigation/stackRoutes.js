import { FEATURE_ROUTES, PUBLIC_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

export const SIGNED_OUT_ROUTES = [
  { name: 'Welcome', getComponent: () => require('../screens/WelcomeScreen').WelcomeScreen },
  { name: 'SignIn', getComponent: () => require('../screens/SignInScreen').SignInScreen },
  {
    name: 'SignInCode',
    getComponent: () => require('../screens/SignInCodeScreen').SignInCodeScreen,
  },
  ...PUBLIC_ROUTES,
];

export const ONBOARDING_ROUTES = [
  {
    name: 'ProfileSetup',
    getComponent: () => require('../screens/ProfileSetupScreen').ProfileSetupScreen,
  },
  ...PUBLIC_ROUTES,
];

export const SIGNED_IN_ROUTES = [
  { name: 'Tabs', getComponent: () => TabNavigator },
  {
    name: 'TermsUpdate',
    getComponent: () => require('../screens/TermsUpdateScreen').TermsUpdateScreen,
    options: { animation: 'slide_from_bottom' },
  },
  ...FEATURE_ROUTES,
];
