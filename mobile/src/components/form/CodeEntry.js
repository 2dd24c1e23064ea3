import { CODE_LENGTH, CODE_TTL_MINUTES } from '@stowhood/domain/account';
import { formatPhone } from '@stowhood/domain/phone-numbers';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { SubmitBar } from './SubmitBar';

/** Says where a code went. Render it inside a Text. */
export function CodeDestination({ email, phone }) {
  return (
    <>
      We sent it to <Text variant="label">{email ?? formatPhone(phone)}</Text>. It works for{' '}
      {CODE_TTL_MINUTES} minutes.
    </>
  );
}

/** The code field with its resend countdown, for a `useCodeEntry` result. Other props go to CodeInput. */
export function CodeEntry({ entry, ...inputProps }) {
  const { code, setCode, submitCode, sentAt, confirmation, resend } = entry;
  return (
    <>
      <CodeInput
        value={code}
        onChange={setCode}
        onComplete={submitCode}
        error={code === '' ? confirmation.error?.fields?.code : undefined}
        {...inputProps}
      />
      <ResendButton sentAt={sentAt} isLoading={resend.isPending} onPress={() => resend.mutate()} />
      {resend.error && <Notice tone="bad" message={resend.error.message} />}
    </>
  );
}

/** The footer that goes with a CodeEntry. */
export function CodeSubmitBar({ entry, label }) {
  const { code, submitCode, confirmation } = entry;
  return (
    <SubmitBar
      label={label}
      missing={code.length < CODE_LENGTH && `Enter all ${CODE_LENGTH} digits to continue.`}
      error={confirmation.error?.fields?.code ? null : confirmation.error}
      isLoading={confirmation.isPending}
      onPress={() => submitCode(code)}
    />
  );
}
