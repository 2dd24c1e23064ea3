import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICON_BY_TONE = {
  info: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  bad: 'alert-circle',
};

/**
 * An inline `message` with an optional `title`, `icon` and `action` (Button props).
 * `tone`: info, good, caution, bad.
 */
export function Notice({
  tone = 'info',
  icon = ICON_BY_TONE[tone],
  title,
  message,
  action,
  style,
}) {
  const styles = useStyles();
  const { foreground, background } = useTheme().tones[tone === 'info' ? 'accent' : tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Icon name={icon} color={foreground} style={styles.icon} />
      <View style={styles.body}>
        {title ? <Text variant="smallLabel">{title}</Text> : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing, text }) => ({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  icon: { lineHeight: text.small.lineHeight },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
