import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { ArticleRow } from '../../../components/account/ArticleRow';
import { AccessCard } from '../../../components/listing/AccessCard';
import { SpaceFactsCard } from '../../../components/listing/SpaceFactsCard';
import { StorageRulesCard } from '../../../components/listing/StorageRulesCard';
import { ReviewList } from '../../../components/reviews/ReviewList';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { useStyles } from '../ListingDetailScreen.styles';
import { AvailabilityNotice } from './AvailabilityNotice';
import { FitCard } from './FitCard';
import { HostCard } from './HostCard';
import { ListingHeading } from './ListingHeading';
import { NeighborhoodCard } from './NeighborhoodCard';
import { RentCard } from './RentCard';

export function ListingSections({ listing, openBooking }) {
  const styles = useStyles();
  // The sections below the fold, with their drawing and map, would delay the screen's first frame.
  const showsDetails = useDeferredValue(true, false);
  return (
    <View style={styles.sections}>
      <ListingHeading listing={listing} />
      <AvailabilityNotice listing={listing} openBooking={openBooking} />
      <HostCard listing={listing} />
      {showsDetails && <DetailSections listing={listing} />}
    </View>
  );
}

/** A host's own draft can lack its size, access, price or location, and then omits that section. */
const DetailSections = memo(function DetailSections({ listing }) {
  return (
    <>
      {listing.areaSqFt !== null && <FitCard listing={listing} />}
      {listing.areaSqFt !== null && <SpaceFactsCard listing={listing} />}
      {listing.accessType !== null && <AccessCard listing={listing} />}
      <StorageRulesCard listing={listing} />
      {listing.monthlyPriceCents !== null && <RentCard listing={listing} />}
      {listing.approxLat !== null && <NeighborhoodCard listing={listing} />}
      <ReviewList listingId={listing.id} title="Reviews" />
      <SafetyLinks listing={listing} />
    </>
  );
});

function SafetyLinks({ listing }) {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ArticleRow slug="protection-plans" subtitle="Coverage for what you store" />
      <ArticleRow slug="host-guarantee" subtitle="How the host’s property is covered" />
      <ArticleRow slug="why-stowhood" subtitle="How it compares with self-storage" />
      {!listing.isOwn && (
        <ListRow
          icon="flag-outline"
          title="Report this listing"
          onPress={() =>
            navigation.navigate('Report', { targetType: 'listing', targetId: listing.id })
          }
        />
      )}
    </ListGroup>
  );
}
