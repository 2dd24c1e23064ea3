import { useNavigation } from '@react-navigation/native';
import { useConfirmContactCode, useSendContactCode } from '../../../api/verification';
import { CodeDestination, CodeEntry, CodeSubmitBar } from '../../../components/form/CodeEntry';
import { Screen } from '../../../components/layout/Screen';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { showToast } from '../../../components/overlay/Toast';
import { Button } from '../../../components/ui/Button';
import { useCodeEntry } from '../../../hooks/useCodeEntry';
import { useStepUp } from '../../../hooks/useStepUp';
import { CONTACT_CHANNELS } from '../contactChannels';

export function CodeStep({ channel, destination, onEdit }) {
  const { title, editLabel, successMessage } = CONTACT_CHANNELS[channel];
  const navigation = useNavigation();
  const sendCode = useSendContactCode(channel);
  const confirmCode = useConfirmContactCode(channel);
  const { runWithStepUp, stepUpSheet } = useStepUp();

  function handleConfirmed() {
    showToast(successMessage);
    navigation.goBack();
  }

  const entry = useCodeEntry({
    confirmCode: (code) => confirmCode.mutateAsync({ code }, { onSuccess: handleConfirmed }),
    resendCode: () => runWithStepUp(() => sendCode.mutateAsync(destination)),
  });

  return (
    <Screen title={title} footer={<CodeSubmitBar entry={entry} label="Confirm" />}>
      <ScreenIntro
        title="Enter your code"
        message={<CodeDestination {...{ [channel]: destination }} />}
      />
      <CodeEntry entry={entry} />
      <Button label={editLabel} variant="quiet" size="small" onPress={onEdit} />
      {stepUpSheet}
    </Screen>
  );
}
