import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '../components/overlay/Toast';

/**
 * The state behind CodeEntry and CodeSubmitBar, for a code that has just been sent.
 * `confirmCode(code)` and `resendCode()` return promises that reject with an ApiError.
 */
export function useCodeEntry({ confirmCode, resendCode }) {
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);

  const confirmation = useMutation({
    mutationFn: (completeCode) => confirmCode(completeCode),
    onError(error) {
      // After a network error the same code can be tried again.
      if (!error.isNetworkError) setCode('');
    },
  });

  const resend = useMutation({
    mutationFn: () => resendCode(),
    onSuccess() {
      setSentAt(Date.now());
      setCode('');
      confirmation.reset();
      showToast('New code sent');
    },
  });

  function submitCode(completeCode) {
    if (!confirmation.isPending) confirmation.mutate(completeCode);
  }

  return { code, setCode, submitCode, sentAt, confirmation, resend };
}
