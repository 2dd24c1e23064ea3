import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { TextRow } from '../layout/TextRow';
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
  const isOneWord = !label.includes(' ');
  const controls = (
    <View style={styles.controls}>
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
  return (
    <TextRow trailing={controls} style={styles.row} isShortText={isOneWord}>
      <Text variant="label">{label}</Text>
    </TextRow>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { columnGap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { fontVariant: ['tabular-nums'] },
}));
