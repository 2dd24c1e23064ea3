import { useMutation } from '@tanstack/react-query';
import { useCurrentUser } from '../../../api/me';
import { useSendContactCode } from '../../../api/verification';
import { ContactField } from '../../../components/form/ContactField';
import { SubmitBar } from '../../../components/form/SubmitBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { useStepUp } from '../../../hooks/useStepUp';
import { CONTACT_CHANNELS } from '../contactChannels';

export function DestinationStep({ contactForm, onCodeSent }) {
  const { channel } = contactForm;
  const copy = CONTACT_CHANNELS[channel];
  const user = useCurrentUser();
  const sendCode = useSendContactCode(channel);
  const { runWithStepUp, stepUpSheet } = useStepUp();

  const codeRequest = useMutation({
    mutationFn: (destination) => runWithStepUp(() => sendCode.mutateAsync(destination)),
    onSuccess: (delivery) => delivery && onCodeSent(delivery[channel]),
    onError: contactForm.showApiError,
  });

  const submitForm = contactForm.handleSubmit((destination) => {
    if (!codeRequest.isPending) codeRequest.mutate(destination);
  });

  return (
    <Screen
      title={copy.title}
      footer={
        <SubmitBar
          label="Send code"
          missing={contactForm.missing}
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
      <ContactField contactForm={contactForm} onSubmit={submitForm} />
      {stepUpSheet}
    </Screen>
  );
}
