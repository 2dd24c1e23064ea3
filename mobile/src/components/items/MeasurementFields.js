import { BOOKING_RULES } from '@stowhood/domain/booking-rules';
import { findPreset, ITEM_SIDE_KEYS, listPresets } from '@stowhood/domain/item-presets';
import { formatFeetInput } from '@stowhood/domain/typed-numbers';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Field } from '../form/Field';
import { LengthField } from '../form/LengthField';
import { Chip } from '../ui/Chip';
import { parseItem } from './itemForm';

const MEASURING_HINTS = {
  vehicle: 'Include any roof rack or hitch.',
  boat: 'Measure the boat on its trailer, from the hitch to the motor. That’s about 5 ft more than the hull.',
  rv: 'Include the hitch and anything on the roof.',
  other: 'Optional. Measure the largest piece to check the fit.',
};

export function MeasurementFields({ form, category }) {
  const styles = useStyles();
  const values = useWatch({ control: form.control });
  const presets = listPresets(category);
  const selectedPreset = findPreset(parseItem({ ...values, itemCategory: category }));

  function applyPreset(preset) {
    ITEM_SIDE_KEYS.forEach((key) =>
      form.setValue(key, formatFeetInput(preset[key]), { shouldDirty: true, shouldValidate: true }),
    );
  }

  return (
    <>
      {presets.length > 0 && (
        <Field label="Pick a size, or enter yours" isOptional>
          <View role="radiogroup" aria-label="Typical sizes" style={styles.presets}>
            {presets.map((preset) => (
              <Chip
                key={preset.label}
                role="radio"
                label={preset.label}
                isSelected={preset === selectedPreset}
                onPress={() => applyPreset(preset)}
              />
            ))}
          </View>
        </Field>
      )}
      <Field hint={MEASURING_HINTS[category]}>
        <View style={styles.sides}>
          {ITEM_SIDE_KEYS.map((key) => (
            <LengthField
              key={key}
              control={form.control}
              name={key}
              rule={BOOKING_RULES[key]}
              isOptional
              isMarkedOptional={false}
              style={styles.side}
            />
          ))}
        </View>
      </Field>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  side: { flexGrow: 1, flexBasis: 100, minWidth: 0 },
}));
