import { fetchStaffJson, postStaffJson } from './client';

/** Records change only through actions, so there is no create, update or delete. */
export const dataProvider = {
  async getList(resource, { filter, meta }) {
    const page = await fetchStaffJson(resource, { query: { ...filter, cursor: meta?.cursor } });
    return {
      data: page.items,
      total: page.totalCount,
      pageInfo: { hasNextPage: page.nextCursor !== null },
      meta: { nextCursor: page.nextCursor },
    };
  },
  async getOne(resource, { id }) {
    return { data: await fetchStaffJson(`${resource}/${encodeURIComponent(id)}`) };
  },
  getOverview: (section) => fetchStaffJson(`overview/${section}`),
  postAction: postStaffJson,
};
