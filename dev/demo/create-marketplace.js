import { SimpleFaker } from '@faker-js/faker';
import pMap from 'p-map';
import { loadChicagoPlaces, sampleChicagoAddresses } from '../base-map/chicago-places.js';
import { OTHER_CITY_STREETS } from './content/other-cities.js';
import { DEMO_ACCOUNTS } from './demo-accounts.js';
import { generateListing } from './generate-listing.js';
import { insertListings } from './insert-listings.js';

const HOME_BOUNDS = { west: -87.7, south: 41.9, east: -87.665, north: 41.925 };
const NEAR_SOUTH_BOUNDS = { west: -87.69, south: 41.825, east: -87.615, north: 41.862 };
const NEAR_SOUTH_SHARE = 0.06;
const LISTINGS_PER_HOST = 6;
const RENTER_COUNT = 24;
const OTHER_CITY_TEMPLATES = ['garage', 'longDriveway', 'room'];
const OTHER_CITY_SPACING_DEGREES = 0.003;
const CONCURRENCY = 4;

/** The demo host's listings, by template name. */
const HOST_LISTING_OVERRIDES = {
  garage: {
    title: 'Dry, secure garage near the 606',
    widthFt: 11,
    lengthFt: 22,
    monthlyPriceCents: 10_000,
  },
  lot: {
    title: 'Gated side lot for boats and RVs',
    widthFt: 12,
    lengthFt: 32,
    spotCount: 6,
    monthlyPriceCents: 12_500,
  },
  basement: {
    title: 'Clean basement with its own door',
    widthFt: 8,
    lengthFt: 10,
    spotCount: 4,
    monthlyPriceCents: 5500,
  },
  shed: { status: 'paused' },
  room: { status: 'draft', monthlyPriceCents: null },
};

/** Other hosts' listings near the demo accounts, on which the scripted rentals take place. */
const NEARBY_TEMPLATES = [
  'garage',
  'tallGarage',
  'driveway',
  'parking',
  'basement',
  'closet',
  'shed',
  'warehouse',
  'room',
];

/**
 * Creates the members and listings. `hostListings` and `nearbyListings` are keyed by template name;
 * `otherListings` are `listingCount` more in Chicago, and those of `otherCityCount` other cities.
 */
export async function createMarketplace(stack, members, { listingCount, otherCityCount }) {
  const accounts = await createDemoMembers(members);
  const renters = await pMap(Array(RENTER_COUNT).keys(), () => members.createRenter(), {
    concurrency: CONCURRENCY,
  });

  const hostTemplates = Object.keys(HOST_LISTING_OVERRIDES);
  const southCount = Math.round(listingCount * NEAR_SOUTH_SHARE);
  const addressGroups = await pMap(
    [
      { count: hostTemplates.length, bounds: HOME_BOUNDS },
      { count: NEARBY_TEMPLATES.length, bounds: HOME_BOUNDS },
      { count: listingCount - southCount },
      { count: southCount, bounds: NEAR_SOUTH_BOUNDS },
    ],
    (sample, index) => sampleChicagoAddresses(stack, { ...sample, seed: index + 1 }),
  );
  await loadChicagoPlaces(stack, addressGroups.flat());
  const [hostAddresses, nearbyAddresses, ...cityAddressGroups] = addressGroups;

  const hostDrafts = hostTemplates.map((name, index) => ({
    ...generateListing(hostAddresses[index], name),
    ...HOST_LISTING_OVERRIDES[name],
    host: accounts.host,
  }));
  const nearbyDrafts = NEARBY_TEMPLATES.map((name, index) =>
    generateListing(nearbyAddresses[index], name),
  );
  // Sorted, so that the listings of one host are in one neighborhood.
  const cityDrafts = cityAddressGroups
    .flat()
    .sort((first, second) => first.neighborhood.localeCompare(second.neighborhood))
    .map((address) => generateListing(address));
  const hostedCityDrafts = await assignHosts(members, cityDrafts, {
    listingsPerHost: LISTINGS_PER_HOST,
  });

  const listings = await insertListings(stack, [
    ...hostDrafts,
    ...(await assignHosts(members, nearbyDrafts, { listingsPerHost: 1 })),
    // The map pins the newest listings, so creation order must not follow the neighborhoods.
    ...new SimpleFaker({ seed: 1 }).helpers.shuffle(hostedCityDrafts),
    ...(await generateOtherCityDrafts(members, otherCityCount)),
  ]);
  const takeByName = (names) => Object.fromEntries(names.map((name) => [name, listings.shift()]));
  return {
    accounts,
    renters,
    hostListings: takeByName(hostTemplates),
    nearbyListings: takeByName(NEARBY_TEMPLATES),
    otherListings: listings,
  };
}

async function createDemoMembers(members) {
  const toColumns = ({ email, name }) => ({ email, displayName: name });
  return {
    host: await members.createHost({
      ...toColumns(DEMO_ACCOUNTS.host),
      bio: 'Third-generation Chicagoan. I look after my family’s buildings and like to see the spare corners put to use.',
    }),
    renter: await members.createRenter({
      ...toColumns(DEMO_ACCOUNTS.renter),
      bio: 'Sound engineer with a small apartment and too many records.',
    }),
    declined: await members.createRenter({
      ...toColumns(DEMO_ACCOUNTS.declined),
      cardBehavior: 'declines',
    }),
  };
}

async function assignHosts(members, drafts, { listingsPerHost }) {
  const hostCount = Math.ceil(drafts.length / listingsPerHost);
  const hosts = await pMap(Array(hostCount).keys(), () => members.createHost(), {
    concurrency: CONCURRENCY,
  });
  return drafts.map((draft, index) => ({
    ...draft,
    host: hosts[Math.floor(index / listingsPerHost)],
  }));
}

async function generateOtherCityDrafts(members, cityCount) {
  const drafts = [];
  for (const location of OTHER_CITY_STREETS.slice(0, cityCount)) {
    const { street, city, stateCode, zipCode, axis } = location;
    const host = await members.createHost({ city: `${city}, ${stateCode}` });
    for (const [index, templateName] of OTHER_CITY_TEMPLATES.entries()) {
      const address = `${1214 + 200 * index} ${street}, ${city}, ${stateCode} ${zipCode}`;
      const coordinate = location[axis] + (index - 1) * OTHER_CITY_SPACING_DEGREES;
      const draft = generateListing({ ...location, address, [axis]: coordinate }, templateName);
      drafts.push({ ...draft, host });
    }
  }
  return drafts;
}
