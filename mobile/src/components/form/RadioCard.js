import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { TextRow } from '../layout/TextRow';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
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
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isNarrow && styles.narrowCard, isSelected && styles.selectedCard, style]}
      {...touchableProps}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <TextRow
        trailing={value ? <Text variant="heading">{value}</Text> : null}
        style={styles.row}
        contentStyle={styles.copy}
      >
        <Text variant="label">{title}</Text>
        {description ? (
          <Text variant="small" tone="quiet">
            {description}
          </Text>
        ) : null}
        {children}
      </TextRow>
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
  narrowCard: { paddingHorizontal: spacing.md },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.accent, backgroundColor: colors.onAccent },
  row: { flex: 1 },
  copy: { gap: 2 },
}));
