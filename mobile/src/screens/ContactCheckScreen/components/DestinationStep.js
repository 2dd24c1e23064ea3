import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useCurrentUser } from '../../../api/me';
import { useSendContactCode } from '../../../api/verification';
import { applyFieldErrors } from '../../../components/form/applyFieldErrors';
import { SubmitBar } from '../../../components/form/SubmitBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { useStepUp } from '../../../hooks/useStepUp';
import { CONTACT_CHANNELS } from '../contactChannels';

export function DestinationStep({ channel, form, onCodeSent }) {
  const { Input, validate, normalize, ...copy } = CONTACT_CHANNELS[channel];
  const user = useCurrentUser();
  const sendCode = useSendContactCode(channel);
  const { runWithStepUp, stepUpSheet } = useStepUp();
  const { field, fieldState } = useController({
    control: form.control,
    name: channel,
    rules: { validate },
  });

  const codeRequest = useMutation({
    mutationFn: (destination) => runWithStepUp(() => sendCode.mutateAsync(destination)),
    onSuccess: (delivery) => delivery && onCodeSent(delivery[channel]),
    onError: (error) => applyFieldErrors(form, error),
  });

  const submitForm = form.handleSubmit((values) => {
    if (!codeRequest.isPending) codeRequest.mutate(normalize(values[channel]));
  });

  return (
    <Screen
      title={copy.title}
      footer={
        <SubmitBar
          label="Send code"
          missing={validate(field.value) && copy.missing}
          error={codeRequest.error?.fields?.[channel] ? null : codeRequest.error}
          isLoading={codeRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro
        title={user[channel] ? copy.changeHeading : copy.addHeading}
        message={copy.message}
      />
      <Input
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={field.value ? fieldState.error?.message : undefined}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {stepUpSheet}
    </Screen>
  );
}
