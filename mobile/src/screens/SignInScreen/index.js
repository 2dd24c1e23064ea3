import { CODE_LENGTH } from '@stowhood/domain/account';
import { useSendSignInCode } from '../../api/auth';
import { ContactField } from '../../components/form/ContactField';
import { SubmitBar } from '../../components/form/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { Button } from '../../components/ui/Button';
import { useContactForm } from '../../hooks/useContactForm';

const METHODS = {
  email: {
    title: 'What’s your e-mail?',
    message: `We’ll send you a ${CODE_LENGTH}-digit code. If you’re new, it creates your account.`,
    alternative: { method: 'phone', label: 'Use my phone instead' },
  },
  phone: {
    title: 'What’s your number?',
    message: `We’ll text you a ${CODE_LENGTH}-digit code. If you’re new, it creates your account.`,
    alternative: { method: 'email', label: 'Use my e-mail instead' },
  },
};

export function SignInScreen({ navigation, route }) {
  const { method } = route.params;
  return <SignInForm key={method} method={method} navigation={navigation} />;
}

function SignInForm({ method, navigation }) {
  const { title, message, alternative } = METHODS[method];
  const sendCode = useSendSignInCode();
  const contactForm = useContactForm(method);

  const submitForm = contactForm.handleSubmit((contact) => {
    if (sendCode.isPending) return;
    const destination = { [method]: contact };
    sendCode.mutate(destination, {
      onSuccess: () => navigation.navigate('SignInCode', destination),
      onError: contactForm.showApiError,
    });
  });

  return (
    <Screen
      title="Sign in"
      footer={
        <SubmitBar
          label="Send code"
          missing={contactForm.missing}
          error={sendCode.error?.fields?.[method] ? null : sendCode.error}
          isLoading={sendCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro title={title} message={message} />
      <ContactField contactForm={contactForm} onSubmit={submitForm} />
      <Button
        label={alternative.label}
        variant="quiet"
        size="small"
        onPress={() => navigation.setParams({ method: alternative.method })}
      />
    </Screen>
  );
}
