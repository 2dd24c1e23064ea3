import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { Field } from './Field';

/** A Field with a checkbox chip for each key of `labels`, after any `children`. `values` holds the checked keys. */
export function ChipGroup({ labels, icons = {}, values = [], onChange, children, ...fieldProps }) {
  const keys = Object.keys(labels);

  function toggleKey(toggledKey) {
    onChange(
      keys.filter((key) => (key === toggledKey ? !values.includes(key) : values.includes(key))),
    );
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.chips}>
        {children}
        {keys.map((key) => (
          <Chip
            key={key}
            role="checkbox"
            label={labels[key]}
            icon={icons[key]}
            isSelected={values.includes(key)}
            onPress={() => toggleKey(key)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
