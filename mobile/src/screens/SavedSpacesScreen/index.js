import { useSavedSpaces } from '../../api/savedSpaces';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ListingCard } from '../../components/listing/ListingCard';
import { ListingCardsSkeleton } from '../../components/listing/ListingCardsSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';

export function SavedSpacesScreen({ navigation }) {
  const savedSpacesQuery = useSavedSpaces();
  return (
    <Screen title="Saved spaces" isScrollable={false}>
      <PagedList
        query={savedSpacesQuery}
        renderItem={({ item }) => <ListingCard card={item} />}
        skeleton={<ListingCardsSkeleton />}
        empty={
          <EmptyState
            icon="heart-outline"
            title="No saved spaces yet"
            message="Tap the heart on a space to keep it here and compare it later."
            action={{
              label: 'Find a space',
              onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
            }}
          />
        }
      />
    </Screen>
  );
}
