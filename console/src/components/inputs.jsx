import { Chip, Stack, Typography } from '@mui/material';
import { validateText } from '@stowhood/domain/field-rules';
import { STAFF_RULES } from '@stowhood/domain/staff-rules';
import { TextInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';

const OFFSET_BY_KEY = { ArrowDown: 1, ArrowUp: -1 };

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

/** `reader` names who is shown the text beside staff. `suggestions` fill it in by click or arrow key. */
export function ReasonInput({
  source = 'reason',
  rule = STAFF_RULES.reason,
  reader,
  suggestions = [],
  autoFocus = true,
}) {
  const { getValues, setValue, setFocus } = useFormContext();
  const audience = reader ? `Sent to ${reader} and kept` : 'Kept';

  function applySuggestion(text) {
    setValue(source, text, { shouldValidate: true });
    setFocus(source);
  }

  // In text that the agent wrote, the arrow keys move the caret as usual.
  function cycleSuggestions(event) {
    const text = getValues(source);
    const index = suggestions.indexOf(text);
    const offset = OFFSET_BY_KEY[event.key];
    if (!offset || suggestions.length === 0 || (text && index === -1)) return;
    event.preventDefault();
    applySuggestion(suggestions.at(text ? (index + offset) % suggestions.length : 0));
  }

  return (
    <>
      <RuleTextInput
        source={source}
        rule={rule}
        helperText={`${audience} in the audit log for good, so leave out names and contact details.`}
        autoFocus={autoFocus}
        onKeyDown={cycleSuggestions}
        minRows={3}
        multiline
      />
      <Stack direction="row" gap={1} flexWrap="wrap">
        {suggestions.map((text) => (
          <Chip key={text} label={text} variant="outlined" onClick={() => applySuggestion(text)} />
        ))}
      </Stack>
      {suggestions.length > 0 && (
        <Typography variant="body2" color="textSecondary">
          The down arrow picks a suggestion. Ctrl+Enter or ⌘+Enter sends.
        </Typography>
      )}
    </>
  );
}
