import {
  ACCOUNT_RULES,
  CODE_LENGTH,
  normalizeEmail,
  normalizePhone,
  validatePhoneNumber,
} from '@stowhood/domain/account';
import { validateText } from '@stowhood/domain/field-rules';
import { useController, useForm } from 'react-hook-form';
import { useSendSignInCode } from '../../api/auth';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { EmailInput } from '../../components/form/EmailInput';
import { PhoneNumberInput } from '../../components/form/PhoneNumberInput';
import { SubmitBar } from '../../components/form/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { Button } from '../../components/ui/Button';

const METHODS = {
  email: {
    title: 'What’s your e-mail?',
    message: `We’ll send you a ${CODE_LENGTH}-digit code. If you’re new, it creates your account.`,
    missing: 'Enter your e-mail address to continue.',
    Input: EmailInput,
    validate: (text) => validateText(text, ACCOUNT_RULES.email),
    normalize: normalizeEmail,
    alternative: { method: 'phone', label: 'Use my phone instead' },
  },
  phone: {
    title: 'What’s your number?',
    message: `We’ll text you a ${CODE_LENGTH}-digit code. If you’re new, it creates your account.`,
    missing: 'Enter your number with its area code.',
    Input: PhoneNumberInput,
    validate: (text) => validatePhoneNumber(text),
    normalize: normalizePhone,
    alternative: { method: 'email', label: 'Use my e-mail instead' },
  },
};

export function SignInScreen({ navigation, route }) {
  const { method } = route.params;
  return <SignInForm key={method} method={method} navigation={navigation} />;
}

function SignInForm({ method, navigation }) {
  const { title, message, missing, Input, validate, normalize, alternative } = METHODS[method];
  const sendCode = useSendSignInCode();
  const form = useForm({ mode: 'onTouched', defaultValues: { [method]: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: method,
    rules: { validate },
  });

  const submit = form.handleSubmit((values) => {
    if (sendCode.isPending) return;
    const destination = { [method]: normalize(values[method]) };
    sendCode.mutate(destination, {
      onSuccess: ({ resendAfterSeconds }) =>
        navigation.navigate('SignInCode', { ...destination, resendAfterSeconds }),
      onError: (error) => applyFieldErrors(form, error),
    });
  });

  return (
    <Screen
      title="Sign in"
      footer={
        <SubmitBar
          label="Send code"
          missing={validate(field.value) && missing}
          error={sendCode.error?.fields?.[method] ? null : sendCode.error}
          isLoading={sendCode.isPending}
          onPress={submit}
        />
      }
    >
      <ScreenIntro title={title} message={message} />
      <Input
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={field.value ? fieldState.error?.message : undefined}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        label={alternative.label}
        variant="quiet"
        size="small"
        onPress={() => navigation.setParams({ method: alternative.method })}
      />
    </Screen>
  );
}
