import { getSuggestedItems, findAllowedItemsWarning } from '../src/item-suggestions.js';
import { SPACE_TYPES } from '../src/listing-options.js';

test.each(SPACE_TYPES)('the suggestion for %s has items and raises no question', (spaceType) => {
  const allowedItems = getSuggestedItems(spaceType);

  expect(allowedItems).not.toHaveLength(0);
  expect(findAllowedItemsWarning({ spaceType, allowedItems, features: [] })).toBeUndefined();
});

test('an RV in a closet is questioned', () => {
  const listing = { spaceType: 'closet', allowedItems: ['boxes', 'rv'], features: [] };

  expect(findAllowedItemsWarning(listing)).toBe('Would an RV really get into a closet?');
});

test('boxes in an outdoor lot are questioned unless it is covered', () => {
  const listing = { spaceType: 'outdoor_lot', allowedItems: ['boxes'], features: [] };

  expect(findAllowedItemsWarning(listing)).toMatch(/ruin boxes/);
  expect(findAllowedItemsWarning({ ...listing, features: ['covered'] })).toBeUndefined();
});
