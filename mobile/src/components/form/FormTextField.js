import { countCharacters, validateText } from '@stowhood/domain/field-rules';
import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/**
 * A TextField bound to react-hook-form's `control` and `name`. `rule` is a domain text rule: it
 * supplies the label, the validation and, when `multiline`, the counter. `validate(text)` replaces
 * the rule's validation. Create the form with `useForm({ mode: 'onTouched' })`.
 */
export function FormTextField({
  control,
  name,
  rule,
  validate = (text) => validateText(text, rule),
  ...textFieldProps
}) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => validate(value ?? '') },
  });
  const text = field.value ?? '';
  // Excess length is reported while typing; other errors wait for the first blur.
  const isTooLong = countCharacters(text.trim()) > rule.maxLength;
  return (
    <TextField
      ref={field.ref}
      label={rule.label}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={isTooLong ? validate(text) : fieldState.error?.message}
      characterLimit={textFieldProps.multiline ? rule.maxLength : undefined}
      {...textFieldProps}
    />
  );
}
