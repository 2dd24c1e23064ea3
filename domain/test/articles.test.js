import { createHash } from 'node:crypto';
import { TERMS_VERSION } from '../src/account.js';
import { ARTICLES, findArticle } from '../src/articles/index.js';

// The legal text quotes domain constants, so changing one changes what members agreed to. When this
// test fails, raise TERMS_VERSION, set TERMS_EFFECTIVE_DATE and add the new digest.
const DIGESTS_BY_VERSION = { 1: 'e6b3dbbf2b6ab4a2' };

test('the terms and the privacy policy change only with TERMS_VERSION', () => {
  const legalText = JSON.stringify(['terms', 'privacy'].map((slug) => findArticle(slug).sections));

  const digest = createHash('sha256').update(legalText).digest('hex').slice(0, 16);

  expect(digest).toBe(DIGESTS_BY_VERSION[TERMS_VERSION]);
});

test.each(ARTICLES)('$slug has no unresolved figure', (article) => {
  expect(JSON.stringify(article)).not.toMatch(/undefined|NaN|\[object/);
});

test('every related article exists', () => {
  const relatedSlugs = ARTICLES.flatMap((article) => article.relatedSlugs);

  expect(relatedSlugs.filter((slug) => !findArticle(slug))).toEqual([]);
});
