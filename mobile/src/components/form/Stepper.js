import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/**
 * A row with a `label` and buttons that move `value` by `step` between `min` and `max`.
 * `valueWidth` should fit the widest value, so that the buttons do not move between presses.
 */
export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  valueWidth = 32,
}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        variant="outlined"
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        aria-live="polite"
        variant="heading"
        align="center"
        style={[styles.value, { minWidth: valueWidth }]}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        variant="outlined"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
}));
