import { useNavigation } from '@react-navigation/native';
import { isFullyVerified } from '@stowhood/domain/account';
import { useCurrentUser } from '../../api/me';
import { usePayoutAccount, useSetUpPayouts } from '../../api/payouts';
import { useVerificationStatus } from '../../api/verification';
import { showToast } from '../../components/overlay/Toast';
import { findStepOfField } from './editorSteps';

function describeVerification({ idVerified, phoneVerified }, idStatus) {
  const needsId = !idVerified && idStatus !== 'in_review';
  if (!needsId && phoneVerified) {
    return { title: 'We’re checking your ID.', subtitle: 'We’ll tell you when you can publish' };
  }
  const checks = [needsId && 'ID', !phoneVerified && 'phone number'].filter(Boolean);
  return { title: `Verify your ${checks.join(' and ')}.`, subtitle: 'Required of every host' };
}

/**
 * What still blocks publishing or saving, as ListRow props whose `onPress` leads to the fix.
 * Each fix opens over the editor, which keeps its input.
 */
export function usePublishBlockers({ problems, isPublished, openStep }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { data: payoutAccount } = usePayoutAccount();
  const { data: verification } = useVerificationStatus();
  const setUpPayouts = useSetUpPayouts();

  const blockers = problems.map(({ field, message }) => ({
    icon: 'create-outline',
    title: message,
    subtitle: findStepOfField(field),
    onPress: () => openStep(findStepOfField(field)),
  }));
  if (user.status === 'suspended') {
    blockers.push({
      icon: 'lock-closed-outline',
      title: 'Your account is suspended.',
      subtitle: 'Contact support',
      onPress: () => navigation.navigate('Support'),
    });
  }
  if (!user.hasAcceptedCurrentTerms) {
    blockers.push({
      icon: 'document-text-outline',
      title: 'Accept the updated terms.',
      onPress: () => navigation.navigate('TermsUpdate'),
    });
  }
  if (isPublished) return blockers;

  if (!isFullyVerified(user)) {
    blockers.push({
      icon: 'shield-checkmark-outline',
      ...describeVerification(user, verification?.idStatus),
      onPress: () => navigation.navigate('Verification', { reason: 'publish' }),
    });
  }
  if (payoutAccount && payoutAccount.status !== 'ready') {
    blockers.push({
      icon: 'wallet-outline',
      title: 'Set up payouts.',
      subtitle: 'Tell us where to send your earnings',
      isDisabled: setUpPayouts.isPending,
      onPress: () =>
        setUpPayouts.mutate(undefined, {
          onError: ({ message }) => showToast(message, { tone: 'bad' }),
        }),
    });
  }
  return blockers;
}
