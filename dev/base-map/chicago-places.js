/** Gives the demo real Chicago streets and neighborhoods, taken from the base map. */
import { SimpleFaker } from '@faker-js/faker';
import { DatabasePool } from '@stowhood/backend/database/database-pool';
import { saveAddresses } from '@stowhood/backend/places/import/save-addresses';
import {
  buildNeighborhoodRows,
  buildStreetRows,
  insertPlaces,
  parseLocality,
} from '@stowhood/backend/places/place-rows';
import { containsPoint } from '@stowhood/domain/geo';
import Flatbush from 'flatbush';
import { readChicagoFeatures } from './chicago-features.js';
import {
  computeBox,
  createSpatialIndex,
  isInPolygon,
  interpolateLine,
  measureLine,
  projectPoint,
  unprojectPosition,
} from './geometry.js';

const NORTH_AND_WEST_SIDES = { west: -87.76, south: 41.865, east: -87.635, north: 41.96 };
// Chicago's point in the gazetteer is southeast of most demo listings.
const DEMO_CITY_CENTER = { lat: 41.88, lng: -87.68 };
// The map also has many historical names that no host would use.
const WELL_KNOWN_NEIGHBORHOODS = [
  'Albany Park',
  'Austin',
  'Avondale',
  'Belmont Cragin',
  'Bridgeport',
  'Bronzeville',
  'Buena Park',
  'East Garfield Park',
  'Gold Coast',
  'Greektown',
  'Hermosa',
  'Humboldt Park',
  'Hyde Park',
  'Irving Park',
  'Jefferson Park',
  'Lincoln Park',
  'Logan Square',
  'Near West Side',
  'North Center',
  'North Lawndale',
  'Pilsen',
  'Portage Park',
  'Ravenswood',
  'South Loop',
  'Ukrainian Village',
  'Uptown',
  'West Garfield Park',
  'West Town',
  'Wicker Park',
  'Wrigleyville',
];
// People search for these, but the map has no label for them.
const UNLABELED_NEIGHBORHOODS = [
  { name: 'Andersonville', lat: 41.98, lng: -87.668 },
  { name: 'Bucktown', lat: 41.921, lng: -87.679 },
  { name: 'Lakeview', aliases: ['Lake View'], lat: 41.94, lng: -87.654 },
  { name: 'O’Hare', lat: 41.977, lng: -87.837 },
  { name: 'Old Town', lat: 41.911, lng: -87.638 },
  { name: 'River North', lat: 41.892, lng: -87.634 },
  { name: 'Roscoe Village', lat: 41.943, lng: -87.681 },
  { name: 'West Loop', lat: 41.883, lng: -87.65 },
].map((neighborhood) => ({ ...neighborhood, city: 'Chicago', stateCode: 'IL' }));
// In map units at Chicago's latitude.
const METER = 1 / 29_820_000;
const MIN_STREET_LENGTH = 250 * METER;
const HOUSE_SETBACK = 20 * METER;

// Chicago's house numbers count from State and Madison, 800 to the mile.
const GRID_ORIGIN = { lat: 41.8815, lng: -87.6282 };
const NUMBERS_PER_DEGREE = { lat: 55_100, lng: 40_700 };
const GRID_STREET_PATTERN = /^[NSEW] /;

/**
 * Adds the neighborhoods and streets to the geocoder, and `addresses` (from
 * `sampleChicagoAddresses`) as exact addresses. It can be run twice.
 */
export async function loadChicagoPlaces(stack, addresses = []) {
  const locatePosition = await createLocator(stack);
  const neighborhoodRows = listNeighborhoods()
    .map(({ name, position }) => ({ name, ...locatePosition(position) }))
    .concat(UNLABELED_NEIGHBORHOODS)
    .flatMap(buildNeighborhoodRows);
  // The first row of a street is kept, so its longest part gives its point.
  const streetRows = listStreets(['avenueName', 'collectorName', 'streetName'])
    .sort((first, second) => second.length - first.length)
    .flatMap(({ name, midpoint }) => buildStreetRows({ name, ...locatePosition(midpoint) }));

  const pool = stack.app.get(DatabasePool);
  await insertPlaces(pool, [...neighborhoodRows, ...streetRows]);
  await saveAddresses(pool, addresses);
  await stack.prisma.place.updateMany({ where: { label: 'Chicago, IL' }, data: DEMO_CITY_CENTER });
}

/**
 * Invents `count` addresses beside real residential streets; one `seed` always gives the same.
 * Each is `{ address, houseNumber, street, neighborhood, city, stateCode, zipCode, lat, lng }`.
 */
export async function sampleChicagoAddresses(
  stack,
  { count, seed, bounds = NORTH_AND_WEST_SIDES },
) {
  const faker = new SimpleFaker({ seed });
  const locatePosition = await createLocator(stack);
  const neighborhoods = listNeighborhoods().filter(({ name }) =>
    WELL_KNOWN_NEIGHBORHOODS.includes(name),
  );
  const findNearestNeighborhood = createNearestLookup(neighborhoods);
  const weightedStreets = listStreets(['streetName'])
    .filter(({ name, length }) => GRID_STREET_PATTERN.test(name) && length > MIN_STREET_LENGTH)
    .filter(({ line }) =>
      line.every((position) => containsPoint(bounds, unprojectPosition(position))),
    )
    .map((street) => ({ value: street, weight: street.length }));
  if (weightedStreets.length === 0)
    throw new Error(`No residential street lies within bounds ${JSON.stringify(bounds)}`);
  const isOpenSpace = createOpenSpaceTest();

  const addresses = [];
  while (addresses.length < count) {
    const { name, line, length } = faker.helpers.weightedArrayElement(weightedStreets);
    const [x, y] = interpolateLine(line, length * faker.number.float({ min: 0.1, max: 0.9 }));
    // Even numbers are on the north and west sides of a street.
    const isEven = faker.datatype.boolean();
    const offset = isEven ? -HOUSE_SETBACK : HOUSE_SETBACK;
    const axis = /^[NS]/.test(name) ? 'lat' : 'lng';
    const position = axis === 'lat' ? [x + offset, y] : [x, y + offset];
    if (isOpenSpace(position)) continue;

    const location = locatePosition(position);
    const houseNumber = computeHouseNumber(location, axis, isEven);
    addresses.push({
      ...location,
      address: `${houseNumber} ${name}, ${location.city}, ${location.stateCode} ${location.zipCode}`,
      houseNumber,
      street: name,
      neighborhood: findNearestNeighborhood(position).name,
    });
  }
  return addresses;
}

function computeHouseNumber(point, axis, isEven) {
  const gridNumber = Math.abs(point[axis] - GRID_ORIGIN[axis]) * NUMBERS_PER_DEGREE[axis];
  return String(2 * Math.ceil(gridNumber / 2) + (isEven ? 0 : 1));
}

function selectFeatures(kinds) {
  return readChicagoFeatures().filter(({ kind }) => kinds.includes(kind));
}

function listNeighborhoods() {
  return selectFeatures(['neighborhoodName']).map(({ name, parts }) => ({
    name,
    position: parts[0][0],
  }));
}

function listStreets(kinds) {
  return selectFeatures(kinds).flatMap(({ name, parts }) =>
    parts.map((line) => {
      const length = measureLine(line);
      return { name, line, length, midpoint: interpolateLine(line, length / 2) };
    }),
  );
}

function createOpenSpaceTest() {
  const findAreas = createSpatialIndex(selectFeatures(['water', 'park']), ({ parts }) =>
    computeBox(parts.flat()),
  );
  return (position) =>
    findAreas(computeBox([position])).some(({ parts }) => isInPolygon(position, parts));
}

/** Resolves to a function from a position to `{ lat, lng, city, stateCode, zipCode }`. */
async function createLocator({ prisma }) {
  const places = await prisma.place.findMany({
    where: { precision: 'zip', searchKey: { startsWith: '60' } },
    orderBy: { searchKey: 'asc' },
    distinct: ['lat', 'lng'],
  });
  const zips = places.map((place) => ({ ...place, position: projectPoint(place) }));
  const findNearestZip = createNearestLookup(zips);
  return (position) => {
    const { locality, searchKey } = findNearestZip(position);
    return { ...unprojectPosition(position), ...parseLocality(locality), zipCode: searchKey };
  };
}

/** Returns a function that finds the one of `items` whose `position` is nearest to its argument. */
function createNearestLookup(items) {
  const index = new Flatbush(items.length);
  for (const { position } of items) index.add(...position);
  index.finish();
  return ([x, y]) => items[index.neighbors(x, y, 1)[0]];
}
