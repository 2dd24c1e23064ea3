import { useOwnListings } from '../../../api/listings';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';

const MAX_ADDRESS_COUNT = 3;

/** The addresses of the host's listings, each with the pin that they already placed. */
export function OwnAddresses({ onSelectPlace }) {
  const listings = (useOwnListings().data?.items ?? [])
    .filter(({ address, lat }) => address && lat !== null)
    .filter(
      (listing, _index, all) => listing === all.find(({ address }) => address === listing.address),
    )
    .slice(0, MAX_ADDRESS_COUNT);
  if (listings.length === 0) return null;

  return (
    <ListGroup title="Same place as another listing?">
      {listings.map(({ address, lat, lng }) => (
        <ListRow
          key={address}
          icon="home-outline"
          title={address}
          onPress={() => onSelectPlace({ label: address, lat, lng, precision: 'address' })}
        />
      ))}
    </ListGroup>
  );
}
