import { createMember } from '@stowhood/dev/fixtures/members.js';
import { loadStreetAddress } from '@stowhood/dev/fixtures/places.js';
import { computeDistanceMeters } from '@stowhood/domain/geo';
import fc from 'fast-check';
import { PlacesService } from '../../src/places/places.service.js';
import { setUpTestStack } from '../support/test-stack.js';

const HOYNE_ADDRESS = '1840 N Hoyne Ave, Chicago, IL 60647';

const stack = setUpTestStack();
let member;

beforeAll(async () => {
  member = await createMember(stack);
  await loadStreetAddress(stack);
});

function requestGeocode(query) {
  return member.api.get(`/geocode?${new URLSearchParams(query)}`);
}

async function findFirstPlace(q, center) {
  const { body } = await requestGeocode({ q, ...center });
  return body.items[0];
}

describe('towns and ZIP codes', () => {
  test.each([
    ['an unfinished name', 'chic', 'Chicago, IL'],
    ['any case and spacing', '  cHICAGO ,il ', 'Chicago, IL'],
    ['a state by name', 'Portland Maine', 'Portland, ME'],
    ['an unfinished state', 'Springfield, Ill', 'Springfield, IL'],
    ['an unfinished state that is another’s code', 'Kansas City Mi', 'Kansas City, MO'],
    ['a state alone', 'Texas', 'Houston, TX'],
    ['a country', 'Denver, CO, USA', 'Denver, CO'],
    ['a missing accent', 'canon city', 'Cañon City, CO'],
    ['an extra accent', 'San José', 'San Jose, CA'],
    ['"Saint" for "St."', 'Saint Louis', 'St. Louis, MO'],
    ['"St." for "Saint"', 'St. Paul MN', 'Saint Paul, MN'],
    ['"Ft" for "Fort"', 'ft worth', 'Fort Worth, TX'],
    ['a nickname', 'philly', 'Philadelphia, PA'],
    ['a town in a territory', 'bayamon puerto rico', 'Bayamón, PR'],
    ['a ZIP code in a territory', '00907', 'San Juan, PR 00907'],
    ['a territory’s initials', 'St John, U.S.V.I.', 'St John, VI'],
    ['a village in Guam by its postal name', 'dededo', 'Dededo, GU'],
    ['initials', 'Washington D.C.', 'Washington, DC'],
    ['a village known only by its post office', 'Monhegan ME', 'Monhegan, ME'],
    ['a neighborhood with its town', 'logan square chicago', 'Logan Square, Chicago, IL'],
    ['a ZIP code with a leading zero', '02134', 'Allston, MA 02134'],
    ['an unfinished ZIP code', '6064', 'Chicago, IL 60640'],
    ['ZIP+4', '60647-1234', 'Chicago, IL 60647'],
    ['a missing letter', 'chicgo', 'Chicago, IL'],
    ['an extra letter', 'seattlle', 'Seattle, WA'],
    ['a wrong first letter', 'Sincinnati', 'Cincinnati, OH'],
    ['swapped letters', 'Pheonix az', 'Phoenix, AZ'],
    ['a typo in an abbreviated word', 'Saimt Louis', 'St. Louis, MO'],
    ['a missing space', 'losangeles', 'Los Angeles, CA'],
    ['a typo in the state', 'Aurora Ilinois', 'Aurora, IL'],
    ['a typo that spells a village', 'Huston', 'Houston, TX'],
    ['a state code alone', 'TX', 'Houston, TX'],
    ['a state first', 'Illinois, Springfield', 'Springfield, IL'],
    ['a newspaper’s state abbreviation', 'Charleston W.Va.', 'Charleston, WV'],
    ['informal short forms', 'colo spgs', 'Colorado Springs, CO'],
    ['words before the name', 'garage in evanston', 'Evanston, IL'],
    ['words after the name', 'chicago area', 'Chicago, IL'],
    ['a county before the state', 'Aurora, Kane County, IL', 'Aurora, IL'],
    ['an unknown neighborhood with its town', 'Fishtown, Philadelphia', 'Philadelphia, PA'],
    ['a post office box', 'PO Box 123, Naperville IL', 'Naperville, IL'],
    ['a ZIP code first', '60647 chicago', 'Chicago, IL 60647'],
    ['an unfinished ZIP code after the state', 'Chicago, IL 606', 'Chicago, IL'],
  ])('accepts %s', async (_description, q, expectedLabel) => {
    expect(await findFirstPlace(q)).toMatchObject({ label: expectedLabel });
  });

  test.each([
    ['Dexter, MI', 'Dexter, Missouri'],
    ['Oakland, NE', 'Oakland, New Jersey'],
    ['Windsor, CO', 'Windsor, CT'],
    ['Billings, MO', 'Billings, MT'],
    ['Newport, NE', 'Newport News'],
  ])('takes "%s" for that town and not for the larger %s', async (label) => {
    expect(await findFirstPlace(label)).toMatchObject({ label });
  });

  test.each([
    ['00901', 'Old San Juan', { lat: 18.4655, lng: -66.1167 }],
    ['00959', 'central Bayamón', { lat: 18.3986, lng: -66.1557 }],
  ])('places the ZIP code %s within 2 km of %s', async (zipCode, _name, point) => {
    expect(computeDistanceMeters(await findFirstPlace(zipCode), point)).toBeLessThan(2000);
  });

  test('does not take a common word in a phrase for a distant village', async () => {
    expect(await findFirstPlace('upper west side')).toBeUndefined();
  });

  test('ranks the larger town first', async () => {
    expect(await findFirstPlace('portland')).toMatchObject({ label: 'Portland, OR' });
  });

  test('ranks a town near the map above a larger one', async () => {
    const place = await findFirstPlace('portland', { lat: 43.9, lng: -70 });
    expect(place).toMatchObject({ label: 'Portland, ME' });
  });
});

describe('street addresses', () => {
  test.each([
    HOYNE_ADDRESS,
    '1840 north hoyne avenue',
    '1840 Hoy',
    '1840 hoyne chicago',
    '1840 N. Hoyne Ave., Apt 2B, Chicago, Illinois',
    '1840 N Hoyen Ave Chicago',
    '1840 N Hoyne Ave, Chicgo, IL',
    '1840 N Hoyne Ave, Logan Square',
    '1840 N Hoyne Ave 2B Chicago',
    '1840 N Hoyne Ave, 2nd floor',
    '1840 N Hoyne Ave, Chicago, IL 606',
    'Jane Doe, 1840 N Hoyne Ave, Chicago',
  ])('finds the loaded address from "%s"', async (q) => {
    expect(await findFirstPlace(q)).toEqual({
      label: HOYNE_ADDRESS,
      lat: 41.9153,
      lng: -87.6803,
      precision: 'address',
    });
  });

  test.each([
    ['street', '77 N Hoyne Ave, Chicago', 'N Hoyne Ave, Chicago, IL'],
    ['zip', '9 Unlisted Ln, Chicago, IL 60614', 'Chicago, IL 60614'],
    ['town', '1600 Pennsylvania Ave NW Washington DC', 'Washington, DC'],
  ])('falls back to the %s and says so', async (precision, q, label) => {
    expect(await findFirstPlace(q)).toMatchObject({ label, precision });
  });

  test.each(['12 Washington St', 'Lincoln Street', '12345 Main'])(
    'does not take the unloaded street "%s" for a town or ZIP code',
    async (q) => {
      expect(await findFirstPlace(q)).toBeUndefined();
    },
  );

  test.each(['1840 N Hoyne Ave, Peoria, IL', '1840 N Hoyne Ave 61602'])(
    'does not answer "%s" with the same address in another town',
    async (q) => {
      expect((await findFirstPlace(q)).label).toMatch(/^Peoria, IL/);
    },
  );
});

describe('bad input', () => {
  test.each(['%', '___', `'"`, '\\', '🏠', 'constructor __proto__'])(
    'finds nothing for %s',
    async (q) => {
      expect(await requestGeocode({ q })).toMatchObject({ status: 200, body: { items: [] } });
    },
  );

  test.each([
    ['blank text', { q: ' ' }, 'q'],
    ['a NUL character', { q: 'chi\0cago' }, 'q'],
    ['overlong text', { q: 'a'.repeat(201) }, 'q'],
    ['a latitude out of range', { q: 'chicago', lat: 91, lng: 0 }, 'lat'],
    ['half a center', { q: 'chicago', lat: 41 }, 'lng'],
  ])('rejects %s and names the field', async (_description, query, fieldName) => {
    const { status, body } = await requestGeocode(query);
    expect([status, Object.keys(body.fields)]).toEqual([422, [fieldName]]);
  });

  test('answers any mix of address parts and characters without a server error', async () => {
    const part = fc.oneof(
      fc.constantFrom('12', 'st', 'n', ',', '60647', '#', 'il'),
      fc.string({ unit: 'binary-ascii' }),
    );
    const property = fc.asyncProperty(fc.array(part), async (parts) => {
      expect([200, 422]).toContain((await requestGeocode({ q: parts.join(' ') })).status);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('findLocality', () => {
  const findLocality = (point) => stack.app.get(PlacesService).findLocality(point);

  test('names the town, not the neighborhood', async () => {
    expect(await findLocality({ lat: 41.9234, lng: -87.7 })).toBe('Chicago, IL');
  });

  test('returns null outside the United States', async () => {
    expect(await findLocality({ lat: 48.85, lng: 2.35 })).toBeNull();
  });
});
