import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { validateText } from '@stowhood/domain/field-rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, ScrollView, View } from 'react-native';
import { usePlaceSuggestions } from '../../api/places';
import { createStyleHook } from '../../theme/createStyleHook';
import { Chip } from '../ui/Chip';
import { TextField } from './TextField';

const MAX_SUGGESTIONS = 5;
// The city is public, so a street or an address is never suggested.
const PRIVATE_PRECISIONS = ['street', 'address'];

/**
 * The profile's city, bound to react-hook-form's `control` and `name`. Suggestions appear in one
 * row, which fits between the field and the keyboard. A town that is not suggested is accepted too.
 */
export function CityField({ control, name = 'city', hint, ...textFieldProps }) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const { places } = usePlaceSuggestions(searchText);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => validateText(value ?? '', ACCOUNT_RULES.city) },
  });
  const areas = places.filter(({ precision }) => !PRIVATE_PRECISIONS.includes(precision));
  const suggestions = [...new Set(areas.map(({ label }) => label))].slice(0, MAX_SUGGESTIONS);

  function handleChangeText(text) {
    field.onChange(text);
    setSearchText(text);
  }

  function selectSuggestion(label) {
    field.onChange(label);
    setSearchText('');
    Keyboard.dismiss();
  }

  return (
    <View>
      <TextField
        ref={field.ref}
        label={ACCOUNT_RULES.city.label}
        icon="location-outline"
        placeholder="Your town or city"
        autoCapitalize="words"
        autoCorrect={false}
        value={field.value}
        onChangeText={handleChangeText}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
        hint={suggestions.length > 0 ? undefined : hint}
        {...textFieldProps}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((label) => (
            <Chip key={label} label={label} onPress={() => selectSuggestion(label)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  scroller: { marginTop: spacing.xs, marginHorizontal: -spacing.gutter },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
