import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A 36-point pill in a 44-point touch target, with optional `icon` and `trailingIcon`.
 * Pass `role="checkbox"` or `"radio"` when a press toggles `isSelected`. `isFloating` adds a shadow.
 */
export function Chip({
  label,
  icon,
  trailingIcon,
  role = 'button',
  isSelected = false,
  isFloating = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'default';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected, isFloating && styles.floating]}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="smallLabel" tone={tone} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} tone={tone} size={14} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isDark, radii, shadows, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  floating: { borderWidth: isDark ? 1 : 0, ...shadows.raised },
  label: { flexShrink: 1 },
}));
