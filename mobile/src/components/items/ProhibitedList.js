import { PROHIBITED_ITEMS } from '@stowhood/domain/prohibited-items';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { FactRow } from '../listing/FactRow';
import { Text } from '../ui/Text';

export function ProhibitedList() {
  const styles = useStyles();
  return (
    <FactRow icon="ban-outline" tone="bad" label="Never allowed on Stowhood">
      {PROHIBITED_ITEMS.map(({ id, label }) => (
        <View key={id} style={styles.item}>
          <Text aria-hidden variant="small" tone="quiet">
            •
          </Text>
          <Text variant="small" tone="quiet" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </FactRow>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  item: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  label: { flex: 1 },
}));
