import { MAX_EXACT_COUNT } from '@stowhood/domain/staff-rules';
import { buildKeysetQuery, DEFAULT_PAGE_SIZE, findPage } from '../database/find-page.js';
import { findCountedPage } from './find-counted-page.js';

const NEWEST_FIRST = { sortField: 'createdAt', direction: 'desc' };

/**
 * `findCountedPage` with an optional `textFilter`. One scan for ids serves both the page and the
 * count. Its high limit also makes the planner use the trigram index, where a page's low limit would
 * make it test every row, newest first.
 */
export async function findSearchPage(prisma, modelName, { textFilter, ...options }) {
  const model = prisma[modelName];
  if (!textFilter) return findCountedPage(model, options);

  const { cursor } = options;
  const where = { AND: [options.where, textFilter] };
  const [, matches] = await prisma.$transaction([
    setTextSearchCosts(prisma),
    model.findMany({
      ...buildKeysetQuery({ ...NEWEST_FIRST, where, cursor }),
      select: { id: true },
      take: MAX_EXACT_COUNT + 1,
    }),
  ]);

  // The extra id tells findPage that another page follows.
  const ids = matches.slice(0, DEFAULT_PAGE_SIZE + 1).map(({ id }) => id);
  const page = await findPage(model, { ...options, ...NEWEST_FIRST, where: { id: { in: ids } } });
  return { ...page, totalCount: cursor ? undefined : matches.length };
}

// The planner prices ILIKE like any comparison, so for an uncommon text it would test most of the table
// instead of using the trigram index. The higher cost per row must not start parallel workers.
function setTextSearchCosts(prisma) {
  return prisma.$queryRaw`
    SELECT set_config('cpu_tuple_cost', '1', TRUE),
           set_config('max_parallel_workers_per_gather', '0', TRUE)`;
}
