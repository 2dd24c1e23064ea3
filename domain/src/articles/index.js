import { DATA_CREDITS } from './data-credits.js';
import { HOST_GUARANTEE } from './host-guarantee.js';
import { PRIVACY_POLICY } from './privacy-policy.js';
import { PROTECTION_PLANS } from './protection-plans.js';
import { TERMS_OF_SERVICE } from './terms-of-service.js';
import { WHY_STOWHOOD } from './why-stowhood.js';

/**
 * An article is `{ slug, icon, title, headline, summary, edition?, sections, relatedSlugs }`.
 * A section has a `heading` and any of these, shown in this order:
 * - `paragraphs`: strings
 * - `showsPlans`: true for the protection plans that the API offers
 * - `table`: `{ columns, rows }` of strings
 * - `points`: `{ icon, title, detail }`
 * - `steps`: `{ title, detail }`
 * - `bullets`: strings
 * - `links`: `{ label, url }`
 * - `footnote`: a string
 */
export const ARTICLES = [
  TERMS_OF_SERVICE,
  PRIVACY_POLICY,
  HOST_GUARANTEE,
  PROTECTION_PLANS,
  WHY_STOWHOOD,
  DATA_CREDITS,
];

export function findArticle(slug) {
  return ARTICLES.find((article) => article.slug === slug);
}
