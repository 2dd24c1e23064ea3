import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUnreadMessageCount } from '../api/conversations';
import { BackgroundServices } from './BackgroundServices';
import { FloatingTabBar } from './FloatingTabBar';
import { TAB_ROUTES } from './routes/tabs';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const badgeCounts = { Inbox: useUnreadMessageCount() };
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        {TAB_ROUTES.map(({ name, getComponent, icon }) => (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ icon, tabBarBadge: badgeCounts[name] }}
          />
        ))}
      </Tab.Navigator>
      <BackgroundServices />
    </>
  );
}
