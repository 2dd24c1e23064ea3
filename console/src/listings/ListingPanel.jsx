import {
  ITEM_CATEGORY_LABELS,
  SPACE_FEATURE_LABELS,
  SPACE_TYPE_LABELS,
} from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { formatDimensions } from '@stowhood/domain/typed-numbers';
import { Facts } from '../components/Facts';
import { formatLabels } from '../components/formats';
import { Panel } from '../components/Panel';
import { PhotoGallery } from '../components/PhotoGallery';

export function ListingPanel({ listing, action }) {
  return (
    <Panel title="Listing" action={action}>
      <PhotoGallery photos={listing.photos} label="Listing photo" />
      <Facts
        items={[
          ['Title', listing.title],
          ['Description', listing.description],
          ['Type', SPACE_TYPE_LABELS[listing.spaceType]],
          ['Size', listing.areaSqFt && formatDimensions(listing)],
          [
            'Price',
            listing.monthlyPriceCents && `${formatPrice(listing.monthlyPriceCents)} every 30 days`,
          ],
          ['Address', listing.address],
          ['Spots', `${listing.takenSpotCount} of ${listing.spotCount} rented`],
          ['Features', formatLabels(listing.features, SPACE_FEATURE_LABELS)],
          ['Allowed', formatLabels(listing.allowedItems, ITEM_CATEGORY_LABELS)],
          ['Access notes', listing.accessNotes],
          ['House rules', listing.houseRules],
        ]}
      />
    </Panel>
  );
}
