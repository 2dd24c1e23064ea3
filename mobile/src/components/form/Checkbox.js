import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A checkbox with its `label`. `onChange` receives the new boolean. */
export function Checkbox({ label, value = false, onChange, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon name="checkmark" tone="onAccent" size={18} />}
      </View>
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget, paddingVertical: 10 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
}));
