import { isFullyVerified } from '@stowhood/domain/account';
import { useVerificationStatus } from '../../api/verification';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { SkeletonList } from '../../components/ui/Skeleton';
import { IdentityCheckCard } from './components/IdentityCheckCard';
import { InterruptedTasks } from './components/InterruptedTasks';
import { PhoneCheckCard } from './components/PhoneCheckCard';
import { PhotoPolicy } from './components/PhotoPolicy';
import { VerificationHeader } from './components/VerificationHeader';
import { useReturnWhenVerified } from './useReturnWhenVerified';

const RETURN_LABELS = { book: 'Back to the space', publish: 'Back to your listing' };

/** `route.params.reason` is 'book' or 'publish' when that action sent the user here. */
export function VerificationScreen({ navigation, route }) {
  const reason = route.params?.reason;
  const returnLabel = RETURN_LABELS[reason];
  const statusQuery = useVerificationStatus();
  const status = statusQuery.data;
  const isWaitingForReview = status?.phoneVerified && status.idStatus === 'in_review';
  useReturnWhenVerified(Boolean(returnLabel && status && isFullyVerified(status)));

  return (
    <Screen
      title="Verification"
      onRefresh={statusQuery.refetch}
      footer={
        returnLabel &&
        isWaitingForReview && <Button label={returnLabel} onPress={() => navigation.goBack()} />
      }
    >
      <QueryState query={statusQuery} skeleton={<SkeletonList count={3} />}>
        {() => (
          <>
            <VerificationHeader status={status} reason={reason} />
            {!reason && isFullyVerified(status) && <InterruptedTasks />}
            <PhoneCheckCard status={status} />
            <IdentityCheckCard status={status} />
            <PhotoPolicy />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
