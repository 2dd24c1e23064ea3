import { useSendSignInCode, useSignIn } from '../../api/auth';
import { CodeDestination, CodeEntry, CodeSubmitBar } from '../../components/form/CodeEntry';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { useCodeEntry } from '../../hooks/useCodeEntry';

/** `route.params` is `{ email }` or `{ phone }`. */
export function SignInCodeScreen({ route }) {
  const destination = route.params;
  const signIn = useSignIn();
  const sendCode = useSendSignInCode();
  const entry = useCodeEntry({
    confirmCode: (code) => signIn.mutateAsync({ ...destination, code }),
    resendCode: () => sendCode.mutateAsync(destination),
  });

  return (
    <Screen title="Sign in" footer={<CodeSubmitBar entry={entry} label="Sign in" />}>
      <ScreenIntro title="Enter your code" message={<CodeDestination {...destination} />} />
      <CodeEntry entry={entry} />
    </Screen>
  );
}
