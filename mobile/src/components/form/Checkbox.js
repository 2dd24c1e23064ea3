import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A checkbox with its `label` and optional `description`. `onChange` receives the new boolean. */
export function Checkbox({ label, description, value = false, onChange, isDisabled, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon name="checkmark" tone="onAccent" size={18} />}
      </View>
      <View style={styles.copy}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="small" tone="quiet">
            {description}
          </Text>
        ) : null}
      </View>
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
  copy: { flex: 1 },
}));
