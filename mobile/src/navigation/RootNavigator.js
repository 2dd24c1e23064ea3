import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMeQuery } from '../api/me';
import { LaunchScreen } from '../screens/LaunchScreen';
import { useCurrentUserId } from '../session/sessionStore';
import { ONBOARDING_ROUTES, SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './stackRoutes';

const Stack = createNativeStackNavigator();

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
      {selectRoutes(meQuery.data).map(({ name, getComponent, options }) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
      ))}
    </Stack.Navigator>
  );
}
