import { ITEM_CATEGORIES, SPACE_TYPES } from '@stowhood/domain/listing-options';
import sharp from 'sharp';
import { renderAvatar } from '../scenes/render-avatar.js';
import { renderItemPhoto } from '../scenes/render-item-photo.js';
import { renderScene } from '../scenes/render-scene.js';

const PHOTO_METADATA = { format: 'jpeg', width: 1200, height: 900 };

test.each(SPACE_TYPES)('renders a photo of a %s', async (spaceType) => {
  const bytes = await renderScene({ spaceType, seed: 1 });
  expect(await sharp(bytes).metadata()).toMatchObject(PHOTO_METADATA);
});

test.each([...ITEM_CATEGORIES, 'water_damage'])(
  'renders an item photo for %s',
  async (itemCategory) => {
    const bytes = await renderItemPhoto({ itemCategory, seed: 1 });
    expect(await sharp(bytes).metadata()).toMatchObject(PHOTO_METADATA);
  },
);

test.each([
  ['a scene', (seed) => renderScene({ spaceType: 'closet', seed })],
  ['an avatar', renderAvatar],
])('%s depends only on its seed', async (_description, renderImage) => {
  const [first, repeated, other] = await Promise.all([1, 1, 2].map((seed) => renderImage(seed)));
  expect([first.equals(repeated), first.equals(other)]).toEqual([true, false]);
});
