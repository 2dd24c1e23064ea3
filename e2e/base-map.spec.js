import {
  loadChicagoPlaces,
  sampleChicagoAddresses,
} from '@stowhood/dev/base-map/chicago-places.js';
import { MAP_COLORS } from '@stowhood/dev/base-map/map-style.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import sharp from 'sharp';
import { expect, test } from './support/test.js';

const LAKE_MICHIGAN_TILE = '12/1057/1510';

async function findFirstPlace(stack, text) {
  const member = await createMember(stack);
  const { body } = await member.api.get(`/geocode?q=${encodeURIComponent(text)}`);
  return body.items[0];
}

for (const scheme of ['light', 'dark']) {
  test(`the ${scheme} base map shows water in Lake Michigan`, async ({ stack }) => {
    const response = await fetch(`${stack.toolboxUrl}/tiles/${scheme}/${LAKE_MICHIGAN_TILE}.png`);

    const pixels = await sharp(await response.arrayBuffer())
      .raw()
      .toBuffer();
    expect(`#${pixels.toString('hex', 0, 3)}`).toBe(MAP_COLORS[scheme].water);
  });
}

test('a tile outside the world is a 404', async ({ stack }) => {
  const response = await fetch(`${stack.toolboxUrl}/tiles/light/2/4/0.png`);

  expect(response.status).toBe(404);
});

test('the geocoder finds the base map’s neighborhoods, streets and sampled addresses', async ({
  stack,
}) => {
  const [sample] = await sampleChicagoAddresses(stack, { count: 1, seed: 1 });
  await loadChicagoPlaces(stack, [sample]);

  const places = await Promise.all(
    ['wicker park', 'damen ave', sample.address].map((text) => findFirstPlace(stack, text)),
  );
  expect(places.map(({ precision }) => precision)).toEqual(['neighborhood', 'street', 'address']);
});
