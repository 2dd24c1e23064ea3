/** The `findPage` options of each list of reports that staff see. */
export const REPORT_VIEWS = {
  open: { where: { status: 'open' }, direction: 'asc' },
  closed: { where: { closedAt: { not: null } }, sortField: 'closedAt' },
  all: {},
};
