import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** One fact about a listing: an `icon`, its `label` and an optional `detail` or `children`. */
export function FactRow({ icon, label, detail, tone = 'accent', style, children }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, style]}>
      <Icon name={icon} tone={tone} size={22} />
      <View style={styles.copy}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  copy: { flexGrow: 1, flexShrink: 1 },
}));
