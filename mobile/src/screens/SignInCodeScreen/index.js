import { CODE_LENGTH, CODE_TTL_MINUTES, formatPhone } from '@stowhood/domain/account';
import { useState } from 'react';
import { useSendSignInCode, useSignIn } from '../../api/auth';
import { CodeInput } from '../../components/form/CodeInput';
import { ResendButton } from '../../components/form/ResendButton';
import { SubmitBar } from '../../components/form/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { showToast } from '../../components/overlay/Toast';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';

export function SignInCodeScreen({ route }) {
  const { email, phone, resendAfterSeconds } = route.params;
  const destination = email ? { email } : { phone };
  const signIn = useSignIn();
  const sendCode = useSendSignInCode();
  const [code, setCode] = useState('');
  const [delivery, setDelivery] = useState(() => ({ sentAt: Date.now(), resendAfterSeconds }));
  const isCodeRejected = signIn.error?.status === 422;

  function submitCode(completeCode) {
    if (signIn.isPending) return;
    signIn.mutate(
      { ...destination, code: completeCode },
      {
        onError(error) {
          if (error.status === 422) setCode('');
        },
      },
    );
  }

  function resendCode() {
    sendCode.mutate(destination, {
      onSuccess(response) {
        setDelivery({ sentAt: Date.now(), ...response });
        setCode('');
        signIn.reset();
        showToast('New code sent');
      },
    });
  }

  return (
    <Screen
      title="Sign in"
      footer={
        <SubmitBar
          label="Sign in"
          missing={code.length < CODE_LENGTH && `Enter all ${CODE_LENGTH} digits to continue.`}
          error={isCodeRejected ? null : signIn.error}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScreenIntro
        title="Enter your code"
        message={
          <>
            We sent it to <Text variant="label">{email ?? formatPhone(phone)}</Text>. It works for{' '}
            {CODE_TTL_MINUTES} minutes.
          </>
        }
      />
      <CodeInput
        value={code}
        onChange={setCode}
        onComplete={submitCode}
        error={isCodeRejected && code === '' ? signIn.error.message : undefined}
      />
      <ResendButton
        sentAt={delivery.sentAt}
        delaySeconds={delivery.resendAfterSeconds}
        isLoading={sendCode.isPending}
        onPress={resendCode}
      />
      {sendCode.error && <Notice tone="bad" message={sendCode.error.message} />}
    </Screen>
  );
}
