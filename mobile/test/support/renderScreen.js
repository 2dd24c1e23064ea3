import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCurrentUser } from '../../src/api/me';
import { useCurrentUserId } from '../../src/session/sessionStore';
import { renderApp } from './renderApp';

const Stack = createNativeStackNavigator();

function SingleScreenNavigator({ component, params }) {
  const userId = useCurrentUserId();
  const user = useCurrentUser();
  if (userId && !user) return null;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={component.name} component={component} initialParams={params} />
    </Stack.Navigator>
  );
}

/** Renders the screen `component` alone, with its route's `params`. Other options go to `renderApp`. */
export function renderScreen(component, { params, ...options } = {}) {
  const element = <SingleScreenNavigator component={component} params={params} />;
  return renderApp({ ...options, element });
}
