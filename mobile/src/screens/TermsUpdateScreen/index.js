import { useState } from 'react';
import { useUpdateMe } from '../../api/me';
import { SubmitBar } from '../../components/form/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { TermsAgreement } from '../../components/legal/TermsAgreement';
import { showToast } from '../../components/overlay/Toast';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';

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
      <EmptyState
        icon="document-text-outline"
        title="Our terms have changed"
        message="Accept them to keep messaging, booking and publishing. Until then you can still browse and manage your rentals."
      />
      <TermsAgreement value={isAccepted} onChange={setIsAccepted} />
    </Screen>
  );
}
