import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DatabasePool } from '../../src/database/database-pool.js';
import { importAddresses } from '../../src/places/import/import-addresses.js';
import { PlacesService } from '../../src/places/places.service.js';
import { setUpTestStack } from '../support/test-stack.js';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,REGION,POSTCODE';
const ROW = '-71.13,42.355,12,MCKINLEY ST,,,,02134';
const FEATURE = JSON.stringify({
  type: 'Feature',
  properties: { number: '12', street: 'McKinley St', city: '', postcode: '02134' },
  geometry: { type: 'Point', coordinates: [-71.13, 42.355] },
});

const stack = setUpTestStack();

beforeEach(() => stack.prisma.address.deleteMany());

async function importText(text) {
  const filePath = path.join(stack.stateDirectory, 'addresses');
  await writeFile(filePath, text);
  const rejections = [];
  const onRejection = (rejection) => rejections.push(rejection);
  const counts = await importAddresses(stack.app.get(DatabasePool), filePath, { onRejection });
  return { ...counts, rejections };
}

test.each([
  ['CSV without a city or state', `${HEADER}\n${ROW}\n`],
  ['line-delimited GeoJSON', `${FEATURE}\n\n`],
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['a title and empty rows', `Addresses\n\n${HEADER}\n,,,,,,,\n${ROW}`],
  [
    'semicolons and decimal commas',
    'lon;lat;number;street;postcode\n-71,13;42,355;12;McKinley St;02134',
  ],
  ['a ZIP code that lost its leading zero', `${HEADER}\n-71.13,42.355,12,MCKINLEY ST,,,,2134`],
  [
    'a state by name and ZIP+4',
    `${HEADER}\n-71.13,42.355,12,MCKINLEY ST,,ALLSTON,Massachusetts,02134-1001`,
  ],
])('imports %s', async (_description, text) => {
  await importText(text);

  const [place] = await stack.app.get(PlacesService).geocodeText('12 mckinley street');
  expect(place).toEqual({
    label: '12 McKinley St, Allston, MA 02134',
    lat: 42.355,
    lng: -71.13,
    precision: 'address',
  });
});

test('takes the town from the coordinates when the ZIP code is missing too', async () => {
  await importText(`${HEADER}\n-87.68,41.915,5,OAK ST,,,,`);

  expect(await stack.prisma.address.findMany()).toMatchObject([
    { streetLabel: 'Oak St, Chicago, IL' },
  ]);
});

test('stores the units of a building as one address', async () => {
  await importText(`${HEADER}\n${ROW}\n${ROW.replace('ST,,', 'ST,# 2,')}`);

  expect(await stack.prisma.address.count()).toBe(1);
});

test('updates an address in place when it is imported again', async () => {
  await importText(`${HEADER}\n${ROW}`);
  await importText(`${HEADER}\n${ROW.replace('42.355', '42.356')}`);

  expect(await stack.prisma.address.findMany()).toMatchObject([{ lat: 42.356 }]);
});

test.each([
  ['-71.13,north,12,ELM ST,,,,', 'LAT "north" is not a number from -90 to 90'],
  ['42.355,-71.13,12,ELM ST,,,,02134', 'LON 42.355, LAT -71.13 is not near any US ZIP code'],
  ['-71.13,42.355,12,,,,,', 'STREET is empty'],
  ['-71.13,42.355,12-Mar,ELM ST,,,,', 'NUMBER "12-Mar" is not a house number'],
  ['-71.13,42.355,12,ELM ST,,,Ontario,', 'REGION "Ontario" is not a US state'],
  ['-71.13,42.355,12,ELM\0 ST,,,,', 'STREET is not valid text; save the file as UTF-8'],
  ['-71,13,42,355,12,ELM ST,,,,02134', 'expected 8 columns, found 10'],
])('reports the row %j and imports the rest', async (row, cause) => {
  expect(await importText(`${HEADER}\n${row}\n${ROW}`)).toEqual({
    importedCount: 1,
    rejectedCount: 1,
    rejections: [{ lineNumber: 2, cause }],
  });
});

test('reports a GeoJSON line that is cut short', async () => {
  const { rejections } = await importText(`${FEATURE}\n${FEATURE.slice(0, 40)}`);

  expect(rejections).toEqual([{ lineNumber: 2, cause: expect.stringContaining('invalid JSON') }]);
});

test('refuses a file without the required columns', async () => {
  await expect(importText('name,phone\nAda,555')).rejects.toThrow('LON, LAT, NUMBER and STREET');
});
