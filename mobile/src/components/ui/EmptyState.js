import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

/** An `icon` in a disc (or an `illustration` node), `title`, `message` and `action` (Button props). */
export function EmptyState({ icon, illustration, tone, title, message, action, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      {illustration ?? <IconDisc icon={icon} tone={tone} size={88} />}
      <View style={styles.copy}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="quiet" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.gutter,
    paddingHorizontal: spacing.sm,
  },
  copy: { maxWidth: 320, alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: 300 },
}));
