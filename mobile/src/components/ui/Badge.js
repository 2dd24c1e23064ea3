import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted status label with an optional `icon`. `tone`: quiet, accent, good, caution, bad, onScrim. */
export function Badge({ label, tone = 'quiet', icon, style }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  // The quiet tone's own background does not show against the page.
  const backgroundColor = tone === 'quiet' ? colors.hairline : tones[tone].background;
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} tone={tone} size={13} />}
        <Text variant="captionLabel" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  // Keeps the badge at its content size in both row and column parents.
  container: { alignItems: 'flex-start' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
}));
