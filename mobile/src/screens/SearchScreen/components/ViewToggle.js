import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

/** Its distance from the tab bar, which leaves the map provider's logo and legal link uncovered. */
export const VIEW_TOGGLE_OFFSET = 28;

/** The floating pill that switches between the map and the list. */
export function ViewToggle({ icon, label, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.toggle, style]}>
      <Icon name={icon} tone="onInverse" size={18} />
      <Text variant="smallLabel" tone="onInverse" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, sizes, spacing }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
    ...shadows.raised,
  },
}));
