import fc from 'fast-check';
import { addStarsToRating } from '../src/review-rules.js';

test('a rating built one review at a time is the exact mean', () => {
  const starLists = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, size: 'large' });
  fc.assert(
    fc.property(starLists, (starList) => {
      const starTotal = starList.reduce((total, stars) => total + stars);
      expect(starList.reduce(addStarsToRating, { rating: null, reviewCount: 0 })).toEqual({
        rating: starTotal / starList.length,
        reviewCount: starList.length,
      });
    }),
    { seed: 1 },
  );
});
