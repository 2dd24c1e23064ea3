import { computeArea } from '@stowhood/domain/listing-rules';
import { formatDimensions } from '@stowhood/domain/typed-numbers';
import { ScrollView } from 'react-native';
import { Field } from '../../../components/form/Field';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SizeDrawing } from './SizeDrawing';
import { SIZE_GUIDE_OPTIONS } from './sizeGuideOptions';

const DRAWING_WIDTH = 116;

/** Pictures of what each size holds. Pressing one sets the minimum area, or clears it if it is set. */
export function SizeGuide({ minAreaSqFt, onChange }) {
  const styles = useStyles();
  return (
    <Field label="Minimum size">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Minimum size"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.options}
      >
        {SIZE_GUIDE_OPTIONS.map(({ holds, ...room }) => {
          const areaSqFt = computeArea(room);
          const isSelected = areaSqFt === minAreaSqFt;
          return (
            <Touchable
              key={areaSqFt}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? undefined : areaSqFt)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <SizeDrawing {...room} width={DRAWING_WIDTH} />
              <Text
                variant="smallLabel"
                tone={isSelected ? 'accent' : 'default'}
                style={styles.size}
              >
                {formatDimensions(room)}
              </Text>
              <Text variant="caption" tone="quiet">
                Holds {holds}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  scroller: { marginHorizontal: -spacing.gutter },
  options: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  option: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  size: { marginTop: spacing.sm },
}));
