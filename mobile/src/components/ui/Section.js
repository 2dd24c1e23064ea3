import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from './Button';
import { Text } from './Text';

/** A `title` above its children, with an optional `description` and `action` (Button props). */
export function Section({ title, description, action, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description ? (
            <Text variant="small" tone="quiet">
              {description}
            </Text>
          ) : null}
        </View>
        {action && <Button variant="quiet" size="small" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: 2 },
  action: { marginRight: -spacing.sm },
}));
