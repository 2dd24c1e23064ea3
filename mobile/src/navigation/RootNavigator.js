import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMeQuery } from '../api/me';
import { LaunchScreen } from '../screens/LaunchScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TermsUpdateScreen } from '../screens/TermsUpdateScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useCurrentUserId } from '../session/sessionStore';
import { FEATURE_ROUTES, PUBLIC_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SIGNED_OUT_ROUTES = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  ...PUBLIC_ROUTES,
];

const ONBOARDING_ROUTES = [
  { name: 'ProfileSetup', component: ProfileSetupScreen },
  ...PUBLIC_ROUTES,
];

const SIGNED_IN_ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  {
    name: 'TermsUpdate',
    component: TermsUpdateScreen,
    options: { animation: 'slide_from_bottom' },
  },
  ...FEATURE_ROUTES,
];

function selectRoutes(user) {
  if (!user) return SIGNED_OUT_ROUTES;
  return user.termsAcceptedAt ? SIGNED_IN_ROUTES : ONBOARDING_ROUTES;
}

export function RootNavigator() {
  const isSignedIn = useCurrentUserId() !== null;
  const meQuery = useMeQuery();
  if (isSignedIn && !meQuery.data) return <LaunchScreen query={meQuery} />;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {selectRoutes(meQuery.data).map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}
