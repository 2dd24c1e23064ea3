import { useListing } from '../../api/listings';
import { useQuote } from '../../api/quotes';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { RequestForm } from './components/RequestForm';

const TITLE = 'Request to book';

export function BookingRequestScreen({ route }) {
  const { listingId } = route.params;
  const listingQuery = useListing(listingId);
  const quoteQuery = useQuote({ listingId });
  const unloadedQuery = [listingQuery, quoteQuery].find(({ data }) => data === undefined);

  if (unloadedQuery) {
    return (
      <Screen title={TITLE}>
        <QueryState query={unloadedQuery} />
      </Screen>
    );
  }
  return <RequestForm title={TITLE} listing={listingQuery.data} baseQuote={quoteQuery.data} />;
}
