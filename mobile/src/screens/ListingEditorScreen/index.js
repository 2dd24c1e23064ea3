import { useListing } from '../../api/listings';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { SkeletonList } from '../../components/ui/Skeleton';
import { ListingEditor } from './components/ListingEditor';

export function ListingEditorScreen({ route }) {
  const listingId = route.params?.listingId;
  const listingQuery = useListing(listingId, { enabled: Boolean(listingId) });

  // The form is filled once, so it waits for the refetch. The cached copy serves if that fails.
  const isReady = !listingId || (listingQuery.isFetchedAfterMount && listingQuery.data);
  if (isReady) return <ListingEditor key={listingId} listingId={listingId} />;

  return (
    <Screen title="Edit listing">
      <QueryState query={listingQuery}>{() => <SkeletonList />}</QueryState>
    </Screen>
  );
}
