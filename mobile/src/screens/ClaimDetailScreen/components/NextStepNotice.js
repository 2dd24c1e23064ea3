import { useNavigation } from '@react-navigation/native';
import { usePayoutAccount, useSetUpPayouts } from '../../../api/payouts';
import { OpenQuestionNotice } from '../../../components/claims/OpenQuestionNotice';
import { showToast } from '../../../components/overlay/Toast';
import { Notice } from '../../../components/ui/Notice';

/** What the filer has to do for the claim to move on, if anything. */
export function NextStepNotice({ claim }) {
  const navigation = useNavigation();
  const { data: payoutAccount } = usePayoutAccount();
  const setUpPayouts = useSetUpPayouts();

  if (claim.isAwaitingAnswer) return <OpenQuestionNotice claim={claim} />;
  if (claim.payout?.status === 'failed') {
    return (
      <Notice
        tone="bad"
        title="Your bank refused the payment"
        message={`${claim.payout.failureReason} The money is still yours, and we try again every day.`}
        action={{ label: 'Check payout account', onPress: () => navigation.navigate('Earnings') }}
      />
    );
  }
  if (claim.status === 'denied' || !payoutAccount || payoutAccount.status === 'ready') return null;

  const isApproved = claim.status === 'approved';
  return (
    <Notice
      tone={isApproved ? 'caution' : 'info'}
      icon="business"
      title={isApproved ? 'Where should we send it?' : 'Get ready to be paid'}
      message={
        isApproved
          ? 'Add a bank account and we’ll send the money.'
          : 'If your claim is approved, we pay it to your bank account.'
      }
      action={{
        label: 'Set up payouts',
        isLoading: setUpPayouts.isPending,
        onPress: () =>
          setUpPayouts.mutate(undefined, {
            onError: ({ message }) => showToast(message, { tone: 'bad' }),
          }),
      }}
    />
  );
}
