import { View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { Chip } from '../../../components/ui/Chip';
import { useStyles } from '../ListingEditorScreen.styles';

/** A checkbox chip for each key of `labels`, in a Field. `selectedValues` keeps their order. */
export function ChipGroup({
  labels,
  icons = {},
  selectedValues,
  onChange,
  children,
  ...fieldProps
}) {
  const styles = useStyles();
  const allValues = Object.keys(labels);

  function toggleValue(toggledValue) {
    const isSelected = (value) => selectedValues.includes(value);
    onChange(
      allValues.filter((value) =>
        value === toggledValue ? !isSelected(value) : isSelected(value),
      ),
    );
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.chips}>
        {allValues.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={labels[value]}
            icon={icons[value]}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}
