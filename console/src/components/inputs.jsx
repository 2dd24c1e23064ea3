import { Chip, Stack } from '@mui/material';
import { validateText } from '@stowhood/domain/field-rules';
import { STAFF_RULES } from '@stowhood/domain/staff-rules';
import { TextInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';

/** A text input that is labeled and validated by a field rule from the domain package. */
export function RuleTextInput({ rule, ...inputProps }) {
  return (
    <TextInput
      label={rule.label}
      validate={(value) => validateText(value ?? '', rule)}
      margin="dense"
      {...inputProps}
    />
  );
}

/** `reader` names who is shown the text beside staff. `suggestions` fill it in with one click. */
export function ReasonInput({
  source = 'reason',
  rule = STAFF_RULES.reason,
  reader,
  suggestions = [],
  autoFocus = true,
}) {
  const { setValue, setFocus } = useFormContext();
  const audience = reader ? `Sent to ${reader} and kept` : 'Kept';

  function applySuggestion(text) {
    setValue(source, text, { shouldValidate: true });
    setFocus(source);
  }

  return (
    <>
      <RuleTextInput
        source={source}
        rule={rule}
        helperText={`${audience} in the audit log for good, so leave out names and contact details.`}
        autoFocus={autoFocus}
        minRows={3}
        multiline
      />
      <Stack direction="row" gap={1} flexWrap="wrap">
        {suggestions.map((text) => (
          <Chip key={text} label={text} variant="outlined" onClick={() => applySuggestion(text)} />
        ))}
      </Stack>
    </>
  );
}
