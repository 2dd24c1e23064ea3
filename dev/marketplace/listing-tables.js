import {
  buildCase,
  buildChildId,
  buildCycle,
  buildId,
  RARE_WORD,
  ROW_ID,
} from './row-expressions.js';

const SPACE_TYPE = buildCycle([
  'garage',
  'driveway',
  'basement',
  'garage',
  'room',
  'shed',
  'parking',
]);
const ZIP_CODE_COUNT = 40_000;
const ZIP_CODE_JOIN = `
  LEFT JOIN (
    SELECT row_number() OVER (ORDER BY label) - 1 AS number, lat, lng, locality
    FROM "Place" WHERE precision = 'zip'
  ) AS zip ON zip.number = n * 7919 % ${ZIP_CODE_COUNT}`;
const LAT = 'zip.lat + (n % 101 - 50) / 2500::float8';
const LNG = 'zip.lng + (n % 103 - 51) / 2500::float8';

export function defineListingTables({ records, listingCount, createdAt, hostId }) {
  return {
    Listing: {
      templateId: records.rentedListing.id,
      join: ZIP_CODE_JOIN,
      columns: {
        id: ROW_ID,
        hostId,
        status: buildCase('n % 10 = 9', buildCycle(['draft', 'paused', 'deleted']), `'active'`),
        title: `'Dry ' || ${SPACE_TYPE} || ' in ' || ${RARE_WORD}`,
        spaceType: SPACE_TYPE,
        lengthFt: '5 + n % 31',
        areaSqFt: 'template."widthFt" * (5 + n % 31)',
        monthlyPriceCents: '3000 + n % 211 * 100',
        takenSpotCount: buildCase('n % 4 = 2', 1, 0),
        address: `n % 9000 || ' ' || ${RARE_WORD} || ' Ave'`,
        lat: LAT,
        lng: LNG,
        approxLat: LAT,
        approxLng: LNG,
        locality: 'zip.locality',
        coverPhotoId: buildChildId(0),
        createdAt,
      },
    },
    Photo: {
      rowCount: 2,
      columns: {
        id: buildChildId(),
        ownerId: hostId,
        purpose: `'listing'`,
        width: 1600,
        height: 1200,
        blurhash: `'LEHV6nWB2yk8pyo0adR*.7kCMdnj'`,
        createdAt,
      },
    },
    ListingPhoto: {
      rowCount: 2,
      columns: { id: buildChildId(), listingId: ROW_ID, photoId: buildChildId(), position: 'k' },
    },
    PublicPoint: {
      join: ZIP_CODE_JOIN,
      columns: { hostId, originLat: LAT, originLng: LNG, lat: LAT, lng: LNG },
    },
    SavedSpace: {
      step: 2,
      columns: {
        id: ROW_ID,
        userId: hostId,
        listingId: buildId(`${listingCount - 1} - n`),
        createdAt,
      },
    },
  };
}
