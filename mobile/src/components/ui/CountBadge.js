import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from './Text';

const MAX_COUNT = 99;

/** An unread count; renders nothing at 0. Put the count in the parent's accessible label too. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="captionLabel" tone="onAccent" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
