import { useOwnListings } from '../../api/listings';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { NEW_LISTING_KEY, useLocalDraft } from '../../session/listingDraftStore';
import { HostingIntro } from './components/HostingIntro';
import { LocalDraftCard } from './components/LocalDraftCard';
import { OwnListingCard } from './components/OwnListingCard';

export function MyListingsScreen({ navigation }) {
  const listingsQuery = useOwnListings();
  const newListingDraft = useLocalDraft(NEW_LISTING_KEY);

  return (
    <Screen
      title="My listings"
      isScrollable={false}
      footer={
        <Button
          label={newListingDraft ? 'Continue new listing' : 'New listing'}
          icon={newListingDraft ? 'create-outline' : 'add'}
          onPress={() => navigation.navigate('ListingEditor')}
        />
      }
    >
      <PagedList
        query={listingsQuery}
        ListHeaderComponent={newListingDraft && <LocalDraftCard draft={newListingDraft} />}
        renderItem={({ item }) => <OwnListingCard listing={item} />}
        empty={newListingDraft ? null : <HostingIntro />}
      />
    </Screen>
  );
}
