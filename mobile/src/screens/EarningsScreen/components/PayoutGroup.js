import { useNavigation } from '@react-navigation/native';
import { QueryState } from '../../../components/layout/QueryState';
import { ShowMoreButton } from '../../../components/layout/ShowMoreButton';
import { PayoutRow } from '../../../components/payments/PayoutRow';
import { ListGroup } from '../../../components/ui/ListGroup';
import { Section } from '../../../components/ui/Section';
import { SkeletonList } from '../../../components/ui/Skeleton';

export function PayoutGroup({ title, query }) {
  const navigation = useNavigation();
  return (
    <QueryState query={query} skeleton={<SkeletonList count={1} />}>
      {({ items }) =>
        items.length > 0 && (
          <Section title={title}>
            <ListGroup>
              {items.map((payout) => (
                <PayoutRow
                  key={payout.id}
                  payout={payout}
                  title={payout.listingTitle}
                  onPress={() =>
                    navigation.navigate('RentalDetail', { bookingId: payout.bookingId })
                  }
                />
              ))}
            </ListGroup>
            <ShowMoreButton query={query} />
          </Section>
        )
      }
    </QueryState>
  );
}
