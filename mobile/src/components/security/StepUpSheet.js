import { useRef, useState } from 'react';
import { useConfirmStepUpCode, useSendStepUpCode } from '../../api/stepUp';
import { useCodeEntry } from '../../hooks/useCodeEntry';
import { CodeDestination, CodeEntry, CodeSubmitBar } from '../form/CodeEntry';
import { Sheet } from '../overlay/Sheet';
import { Text } from '../ui/Text';

/** Asks for the code sent to `delivery`. `onClosed(isConfirmed)` runs after the exit animation. */
export function StepUpSheet({ delivery, onClosed }) {
  const inputRef = useRef(null);
  const [isDismissed, setIsDismissed] = useState(false);
  const sendCode = useSendStepUpCode();
  const confirmCode = useConfirmStepUpCode();
  const entry = useCodeEntry({
    confirmCode: (code) => confirmCode.mutateAsync({ code }),
    resendCode: sendCode.mutateAsync,
  });

  return (
    <Sheet
      title="Confirm it’s you"
      isVisible={!isDismissed && !confirmCode.isSuccess}
      // Android opens no keyboard for an input that is focused before its modal window shows.
      onShown={() => inputRef.current?.focus()}
      onClose={() => setIsDismissed(true)}
      onClosed={() => onClosed(confirmCode.isSuccess)}
      footer={<CodeSubmitBar entry={entry} label="Confirm" />}
    >
      <Text tone="quiet">
        This change takes a new code.{' '}
        <CodeDestination email={delivery.email} phone={delivery.phone} />
      </Text>
      <CodeEntry ref={inputRef} entry={entry} autoFocus={false} />
    </Sheet>
  );
}
