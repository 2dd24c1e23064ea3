import { formatPrice } from '@stowhood/domain/money';
import { useClaim } from '../../api/claims';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { PhotoStrip } from '../../components/ui/PhotoStrip';
import { Text } from '../../components/ui/Text';
import { Timeline } from '../../components/ui/Timeline';
import { useAcknowledgeNotices } from '../../live/useAcknowledgeNotices';
import { buildClaimSteps } from './buildClaimSteps';
import { ClaimHeader } from './components/ClaimHeader';
import { ClaimMessages } from './components/ClaimMessages';
import { NextStepNotice } from './components/NextStepNotice';

export function ClaimDetailScreen({ navigation, route }) {
  const { claimId } = route.params;
  const query = useClaim(claimId);
  const claim = query.data;
  useAcknowledgeNotices(`claims/${claimId}`);

  const answerButton = claim && !claim.decidedAt && (
    <Button
      label={claim.isAwaitingAnswer ? 'Reply' : 'Add details or photos'}
      variant={claim.isAwaitingAnswer ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('ClaimAnswer', { claimId })}
    />
  );

  return (
    <Screen title="Claim" onRefresh={query.refetch} footer={answerButton}>
      <QueryState query={query}>
        {() => (
          <>
            <ClaimHeader claim={claim} />
            <NextStepNotice claim={claim} />
            <Card title="Progress">
              <Timeline steps={buildClaimSteps(claim)} />
            </Card>
            <Card title={`Your claim for ${formatPrice(claim.amountCents)}`}>
              <Text>{claim.description}</Text>
              {claim.photos.length > 0 && <PhotoStrip photos={claim.photos} />}
            </Card>
            <ClaimMessages claim={claim} />
            <ListGroup>
              <ListRow
                icon="cube-outline"
                title="View rental"
                subtitle={claim.listingTitle}
                onPress={() => navigation.popTo('RentalDetail', { bookingId: claim.bookingId })}
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
