export function getPublicPoint({ approxLat, approxLng }) {
  return { lat: approxLat, lng: approxLng };
}
