import { validateParsedNumber } from '@stowhood/domain/typed-numbers';
import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/**
 * A TextField bound to react-hook-form's `control` and `name`. The form holds the text as typed;
 * it is valid when `parse(text)` yields a number within the domain number `rule`.
 */
export function TypedNumberField({
  control,
  name,
  rule,
  parse,
  isOptional,
  isMarkedOptional = isOptional,
  ...textFieldProps
}) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text) => validateParsedNumber(parse(text ?? ''), rule, { isOptional }) },
  });

  return (
    <TextField
      ref={field.ref}
      label={rule.label}
      isOptional={isMarkedOptional}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
