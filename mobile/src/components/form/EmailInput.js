import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { TextField } from './TextField';

/** A TextField with the keyboard and autofill for an e-mail address. */
export function EmailInput(textFieldProps) {
  return (
    <TextField
      label={ACCOUNT_RULES.email.label}
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
