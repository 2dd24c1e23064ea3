/** The `findPage` options of each list of claims that staff see. */
export const CLAIM_VIEWS = {
  open: { where: { decidedAt: null, isAwaitingAnswer: false }, direction: 'asc' },
  waiting: { where: { decidedAt: null, isAwaitingAnswer: true }, direction: 'asc' },
  decided: { where: { decidedAt: { not: null } }, sortField: 'decidedAt' },
  all: {},
};
