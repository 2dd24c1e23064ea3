import { useWindowDimensions, View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field } from './Field';

const ICON_SIZE = 26;
const MIN_WIDTH_FOR_TWO_COLUMNS = 190;
const MIN_WIDTH_FOR_THREE_COLUMNS = 300;
const MIN_WIDTH_FOR_LARGE_LABELS = 375;

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

function selectCellWidth(scaledWidth) {
  if (scaledWidth >= MIN_WIDTH_FOR_THREE_COLUMNS) return '33.33%';
  return scaledWidth >= MIN_WIDTH_FOR_TWO_COLUMNS ? '50%' : '100%';
}

/**
 * Icon tiles in three columns (fewer with large text), in a Field. `options` is
 * `[{ value, label, icon, isDisabled? }]`; `renderIcon({ color, size })` can replace `icon`.
 * With `isMultiple`, `value` and the argument of `onChange` are arrays.
 */
export function ChoiceTiles({ options, value, onChange, isMultiple = false, ...fieldProps }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const cellWidth = selectCellWidth(scaledWidth);
  const labelVariant = scaledWidth >= MIN_WIDTH_FOR_LARGE_LABELS ? 'smallLabel' : 'captionLabel';
  return (
    <Field {...fieldProps}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={fieldProps.label}
        style={styles.grid}
      >
        {options.map((option) => {
          const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
          const tone = isSelected ? 'accent' : 'default';
          const iconProps = { color: tones[tone].foreground, size: ICON_SIZE };
          return (
            <View key={option.value} style={[styles.cell, { width: cellWidth }]}>
              <Touchable
                role={isMultiple ? 'checkbox' : 'radio'}
                aria-label={option.label}
                aria-checked={isSelected}
                isDisabled={option.isDisabled}
                onPress={() =>
                  onChange(isMultiple ? toggleValue(value, option.value) : option.value)
                }
                style={[styles.tile, isSelected && styles.selected]}
              >
                {option.renderIcon?.(iconProps) ?? <Icon name={option.icon} {...iconProps} />}
                <Text variant={labelVariant} tone={tone} align="center">
                  {option.label}
                </Text>
                {isSelected && (
                  <Icon name="checkmark-circle" tone="accent" size={18} style={styles.checkmark} />
                )}
              </Touchable>
            </View>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  checkmark: { position: 'absolute', top: 6, right: 6 },
}));
