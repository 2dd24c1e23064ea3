import { CODE_LENGTH } from '@stowhood/domain/account';
import { View } from 'react-native';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import { Field } from './Field';

/** The one-time code field, with SMS autofill. `onComplete(code)` runs when the last digit arrives. */
export function CodeInput({
  ref,
  value,
  onChange,
  onComplete,
  error,
  label = 'Code',
  autoFocus = true,
}) {
  const styles = useStyles();
  const { scheme } = useTheme();

  function handleChangeText(text) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <Field error={error}>
      <CodeField
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        cellCount={CODE_LENGTH}
        // The library's default limit would truncate a pasted "123 456" before it is cleaned.
        maxLength={undefined}
        autoFocus={autoFocus}
        inputMode="numeric"
        textContentType="oneTimeCode"
        keyboardAppearance={scheme}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, isFocused && styles.focused, Boolean(error) && styles.invalid]}
          >
            <Text
              variant="title"
              tone={symbol ? 'default' : 'accent'}
              style={!symbol && styles.cursor}
            >
              {isFocused ? <Cursor /> : symbol}
            </Text>
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, fonts, radii, spacing }) => ({
  cells: { gap: spacing.sm },
  // The cells show the digits. The library only fades the input's own text.
  input: { color: 'transparent' },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.bad },
  cursor: { fontFamily: fonts.regular },
}));
