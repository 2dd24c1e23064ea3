import { ActivityIndicator } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'default',
  quiet: 'accent',
  danger: 'bad',
};

/**
 * `label` is required. `variant`: primary, secondary, quiet, danger. `size`: large, small.
 * `isLoading` replaces `icon` with a spinner and ignores presses.
 */
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  if (!label) throw new TypeError('Button requires a non-empty `label`.');

  const tone = TONE_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[size], styles[variant], isLoading && styles.loading, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={tones[tone].foreground} />}
      {icon && !isLoading && <Icon name={icon} tone={tone} size={size === 'large' ? 20 : 18} />}
      <Text
        variant={size === 'large' ? 'label' : 'smallLabel'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.gutter, borderRadius: radii.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radii.md },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldBorder },
  quiet: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.badTint, borderWidth: 1, borderColor: colors.bad },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
}));
