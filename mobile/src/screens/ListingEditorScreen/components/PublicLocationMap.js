import { getPublicPoint } from '../../../components/listing/getPublicPoint';
import { LocationMap } from '../../../components/map/LocationMap';
import { Text } from '../../../components/ui/Text';

/** The circle that members see. The server draws its center, so an unsaved `pin` gets an example. */
export function PublicLocationMap({ pin, savedListing }) {
  const isPinSaved = savedListing?.lat === pin.lat && savedListing.lng === pin.lng;
  const { lat, lng } = isPinSaved ? getPublicPoint(savedListing) : pin;
  return (
    <>
      <LocationMap lat={lat} lng={lng} />
      <Text variant="small" tone="quiet">
        {isPinSaved
          ? 'Your space is somewhere in this circle, never at its center.'
          : 'A circle like this one. We shift it at random when you save.'}
      </Text>
    </>
  );
}
