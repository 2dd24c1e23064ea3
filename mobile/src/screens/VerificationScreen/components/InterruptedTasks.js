import { useNavigation } from '@react-navigation/native';
import { useListing, useOwnListings } from '../../../api/listings';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { useInterruptedListingId } from '../../../session/interruptedRequestStore';

/** Leads a newly verified user back to the request or the draft that had to wait. */
export function InterruptedTasks() {
  const navigation = useNavigation();
  const listingId = useInterruptedListingId();
  const { data: listing } = useListing(listingId, { enabled: listingId !== null });
  const draft = useOwnListings().data?.items.find(({ status }) => status === 'draft');
  if (!listing?.isAvailable && !draft) return null;

  return (
    <ListGroup title="Pick up where you left off">
      {listing?.isAvailable && (
        <ListRow
          icon="cube-outline"
          title="Request your space"
          subtitle={listing.title}
          onPress={() => navigation.navigate('ListingDetail', { listingId })}
        />
      )}
      {draft && (
        <ListRow
          icon="home-outline"
          title="Publish your listing"
          subtitle={draft.title}
          onPress={() =>
            navigation.navigate('ListingEditor', { listingId: draft.id }, { pop: true })
          }
        />
      )}
    </ListGroup>
  );
}
