import { View } from 'react-native';
import { useTabBarOffset } from '../components/layout/useBottomInset';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useStyles } from './FloatingTabBar.styles';

export function FloatingTabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const bottom = useTabBarOffset();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, tabBarBadge } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'quiet';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={tabBarBadge ? `${route.name}, ${tabBarBadge} unread` : route.name}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} size={24} />
            <Text
              variant={isSelected ? 'captionLabel' : 'caption'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {route.name}
            </Text>
            <CountBadge count={tabBarBadge} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}
