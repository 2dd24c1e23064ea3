import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

/** Explanatory points. `items` is `[{ icon, title, detail }]`. */
export function IconList({ items }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map(({ icon, title, detail }) => (
        <View key={title} accessible role="listitem" style={styles.item}>
          <IconDisc icon={icon} />
          <View style={styles.copy}>
            <Text variant="label">{title}</Text>
            <Text variant="small" tone="quiet">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  list: { gap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  copy: { flex: 1 },
}));
