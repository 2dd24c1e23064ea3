import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** One full-width option: `title`, with optional `description` and `value` text (a price). */
export function RadioCard({
  title,
  description,
  value,
  isSelected,
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard, style]}
      {...touchableProps}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.copy}>
        <Text variant="label">{title}</Text>
        {description ? (
          <Text variant="small" tone="quiet">
            {description}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? <Text variant="heading">{value}</Text> : null}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.accent, backgroundColor: colors.onAccent },
  copy: { flex: 1, gap: 2 },
}));
