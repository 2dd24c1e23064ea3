/** Each point is on a residential street that runs along `axis`. House numbers are invented. */
export const OTHER_CITY_STREETS = [
  ['Milwaukee', 'WI', '53212', 'Riverwest', 'N Bremen St', 43.0712, -87.9004, 'lat'],
  ['Minneapolis', 'MN', '55406', 'Longfellow', '38th Ave S', 44.9395, -93.2178, 'lat'],
  ['Denver', 'CO', '80210', 'Platt Park', 'S Grant St', 39.6866, -104.9839, 'lat'],
  ['Austin', 'TX', '78751', 'Hyde Park', 'Avenue G', 30.3062, -97.7289, 'lat'],
  ['Seattle', 'WA', '98117', 'Ballard', 'NW 70th St', 47.6795, -122.3815, 'lng'],
  ['Los Angeles', 'CA', '90004', 'Larchmont', 'N Gower St', 34.0772, -118.3222, 'lat'],
  ['Atlanta', 'GA', '30312', 'Grant Park', 'Grant St SE', 33.7362, -84.3765, 'lat'],
  ['Philadelphia', 'PA', '19143', 'Cedar Park', 'Hazel Ave', 39.9513, -75.2225, 'lng'],
].map(([city, stateCode, zipCode, neighborhood, street, lat, lng, axis]) => ({
  city,
  stateCode,
  zipCode,
  neighborhood,
  street,
  lat,
  lng,
  axis,
}));
