import { useState } from 'react';
import { useSavedSpaces } from '../../api/savedSpaces';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ShowMoreButton } from '../../components/layout/ShowMoreButton';
import { ListingCard } from '../../components/listing/ListingCard';
import { ListingCardsSkeleton } from '../../components/listing/ListingCardsSkeleton';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ComparisonTable } from './components/ComparisonTable';

export function SavedSpacesScreen({ navigation }) {
  const savedSpacesQuery = useSavedSpaces();
  const [isComparing, setIsComparing] = useState(false);
  const spaces = savedSpacesQuery.data?.items ?? [];
  const canCompare = spaces.length > 1;
  const viewButton = canCompare && (
    <Button
      label={isComparing ? 'Show as a list' : 'Compare side by side'}
      icon={isComparing ? 'list' : 'git-compare-outline'}
      variant="secondary"
      onPress={() => setIsComparing(!isComparing)}
    />
  );

  if (canCompare && isComparing) {
    return (
      <Screen title="Saved spaces" footer={viewButton}>
        <ComparisonTable spaces={spaces} />
        <ShowMoreButton query={savedSpacesQuery} />
      </Screen>
    );
  }

  return (
    <Screen title="Saved spaces" isScrollable={false} footer={viewButton}>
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
