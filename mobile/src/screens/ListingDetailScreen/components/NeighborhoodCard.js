import { FactRow } from '../../../components/listing/FactRow';
import { getPublicPoint } from '../../../components/listing/getPublicPoint';
import { LocationMap } from '../../../components/map/LocationMap';
import { Card } from '../../../components/ui/Card';

/** The server sends `address` only to those who may see it. A host previews the public view. */
export function NeighborhoodCard({ listing }) {
  const isExact = Boolean(listing.address) && !listing.isOwn;
  const { lat, lng } = isExact ? listing : getPublicPoint(listing);
  return (
    <Card title="Location">
      <LocationMap lat={lat} lng={lng} isExact={isExact} />
      {isExact ? (
        <FactRow icon="location-outline" label={listing.address} />
      ) : (
        <FactRow
          icon="lock-closed-outline"
          label="Somewhere in this circle"
          detail="You get the exact address once the host approves your request."
        />
      )}
    </Card>
  );
}
