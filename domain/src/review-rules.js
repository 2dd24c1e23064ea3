import { addHours } from 'date-fns/addHours';

export const REVIEW_WINDOW_DAYS = 14;

export const REVIEW_RULES = {
  stars: { label: 'Stars', min: 1, max: 5, isInteger: true },
  text: { label: 'Your review', maxLength: 1000 },
};

/** Counted in hours, so that the result does not depend on the process's time zone. */
export function getReviewDeadline(completedAt) {
  return addHours(completedAt, REVIEW_WINDOW_DAYS * 24);
}

export function isReviewWindowOpen({ status, completedAt }, now) {
  return status === 'completed' && now < getReviewDeadline(completedAt);
}

/** The `{ rating, reviewCount }` of a user or listing after one more review. */
export function addStarsToRating({ rating, reviewCount }, stars) {
  // The sum of whole stars is whole, so rounding it keeps float error from accumulating.
  const starTotal = Math.round((rating ?? 0) * reviewCount) + stars;
  return { rating: starTotal / (reviewCount + 1), reviewCount: reviewCount + 1 };
}
