import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { TextRow } from '../layout/TextRow';
import { Button } from './Button';
import { Text } from './Text';

/** A `title` above its children, with an optional `description` and `action` (Button props). */
export function Section({ title, description, action, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <TextRow
        trailing={
          action && <Button variant="quiet" size="small" style={styles.action} {...action} />
        }
        contentStyle={styles.titles}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {description ? (
          <Text variant="small" tone="quiet">
            {description}
          </Text>
        ) : null}
      </TextRow>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  section: { gap: spacing.md },
  titles: { gap: 2 },
  action: { flexShrink: 1, marginHorizontal: -spacing.sm },
}));
