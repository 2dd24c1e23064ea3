import { countCharacters } from '@stowhood/domain/field-rules';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createFieldBoxStyle } from './createFieldBoxStyle';
import { Field } from './Field';

/**
 * A TextInput in a Field (`label`, `isOptional`, `hint`, `error`). Inside the box it takes an `icon`,
 * `prefix` and `suffix` text, and `leading` and `trailing` nodes. `characterLimit` shows a counter
 * and never truncates. Other props, `ref` included, go to the TextInput.
 */
export function TextField({
  label,
  isOptional,
  hint,
  error,
  characterLimit,
  icon,
  prefix,
  suffix,
  leading,
  trailing,
  value,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const text = value ?? '';
  const counter = characterLimit && `${countCharacters(text.trim())} / ${characterLimit}`;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        {icon && <Icon name={icon} tone="quiet" />}
        {prefix ? <Text tone="quiet">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          value={text}
          onFocus={handleFocus}
          onBlur={handleBlur}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.quietText}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {suffix ? <Text tone="quiet">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, fonts, radii, sizes, spacing, text }) => ({
  box: createFieldBoxStyle({ colors, radii, sizes, spacing }),
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: text.body.fontSize,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    lineHeight: text.body.lineHeight,
    verticalAlign: 'top',
  },
}));
