import { useBookingClaims } from '../../api/claims';
import { ARTICLE_SLUG_BY_KIND } from '../../components/claims/claimPresentation';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { ClaimForm } from './components/ClaimForm';

export function FileClaimScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const query = useBookingClaims(bookingId);
  const terms = query.data?.terms;
  if (terms && !terms.blocker) return <ClaimForm bookingId={bookingId} terms={terms} />;

  return (
    <Screen title="File a claim">
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="shield-outline"
            title="You can’t file a claim"
            message={terms.blocker.message}
            action={{
              label: 'See what’s covered',
              variant: 'secondary',
              onPress: () =>
                navigation.navigate('Article', { slug: ARTICLE_SLUG_BY_KIND[terms.kind] }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
