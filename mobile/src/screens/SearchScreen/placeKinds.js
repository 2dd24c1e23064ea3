import { buildBoundsAround } from '@stowhood/domain/geo';

/** By the geocoder's `precision`. `isPoint` marks the kinds that distances are measured from. */
export const PLACE_KINDS = {
  address: { label: 'Address', icon: 'home-outline', radiusMeters: 1200, isPoint: true },
  street: { label: 'Street', icon: 'trail-sign-outline', radiusMeters: 1500 },
  neighborhood: { label: 'Neighborhood', icon: 'map-outline', radiusMeters: 1500 },
  zip: { label: 'ZIP code', icon: 'mail-outline', radiusMeters: 2500 },
  town: { label: 'City or town', icon: 'business-outline', radiusMeters: 7000 },
};

export function buildPlaceBounds(place) {
  return buildBoundsAround(place, PLACE_KINDS[place.precision].radiusMeters);
}
