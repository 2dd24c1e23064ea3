import { useState } from 'react';
import { useUpdateMe } from '../../api/me';
import { SubmitBar } from '../../components/form/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TermsAgreement } from '../../components/legal/TermsAgreement';
import { showToast } from '../../components/overlay/Toast';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';

export function TermsUpdateScreen({ navigation }) {
  const updateMe = useUpdateMe();
  const [isAccepted, setIsAccepted] = useState(false);

  function acceptTerms() {
    updateMe.mutate(
      { acceptTerms: true },
      {
        onSuccess() {
          showToast('Thanks. You’re all set.');
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      title="Updated terms"
      backIcon="close"
      footer={
        <SubmitBar
          label="Continue"
          leading={
            <Button label="Not now" variant="secondary" onPress={() => navigation.goBack()} />
          }
          missing={!isAccepted && 'Accept the terms to continue.'}
          error={updateMe.error}
          isLoading={updateMe.isPending}
          onPress={acceptTerms}
        />
      }
    >
      <ScreenIntro
        title="Our terms have changed"
        message="Accept them to keep messaging, booking and publishing."
      />
      <TermsAgreement value={isAccepted} onChange={setIsAccepted} />
      <Notice message="Until you accept, you can still browse, end a rental, file a claim or delete your account." />
    </Screen>
  );
}
