import { createStyleHook } from '../../theme/createStyleHook';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = { primary: 'onAccent', tinted: 'accent', scrim: 'onScrim' };

/**
 * A round 44-point button. `label` is required and is read by screen readers.
 * `variant`: plain, floating (over a map or photo), outlined, tinted, primary, scrim.
 */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = TONE_BY_VARIANT[variant],
  badgeCount = 0,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  if (!label) throw new TypeError('IconButton requires a non-empty `label`.');

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} tone={tone} size={variant === 'plain' ? 24 : 22} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isDark, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  // A shadow does not show against a dark map.
  floating: {
    backgroundColor: colors.card,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.fieldBorder,
    ...shadows.raised,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldBorder },
  tinted: { backgroundColor: colors.accentTint },
  primary: { backgroundColor: colors.accent },
  scrim: { backgroundColor: colors.scrim },
  badge: { position: 'absolute', top: 2, right: 0 },
}));
