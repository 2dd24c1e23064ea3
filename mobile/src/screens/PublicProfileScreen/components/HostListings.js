import { useHostListings } from '../../../api/search';
import { QueryState } from '../../../components/layout/QueryState';
import { ShowMoreButton } from '../../../components/layout/ShowMoreButton';
import { ListingCard } from '../../../components/listing/ListingCard';
import { Section } from '../../../components/ui/Section';
import { SkeletonList } from '../../../components/ui/Skeleton';

export function HostListings({ userId }) {
  const listingsQuery = useHostListings(userId);
  if (listingsQuery.data?.items.length === 0) return null;

  return (
    <QueryState query={listingsQuery} skeleton={<SkeletonList count={1} />}>
      {({ items }) => (
        <Section title="Active listings">
          {items.map((card) => (
            <ListingCard
              key={card.id}
              card={card}
              layout={items.length === 1 ? 'full' : 'compact'}
            />
          ))}
          <ShowMoreButton query={listingsQuery} />
        </Section>
      )}
    </QueryState>
  );
}
