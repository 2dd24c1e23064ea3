import {
  buildCase,
  buildChildId,
  buildCycle,
  buildId,
  RARE_WORD,
  ROW_ID,
} from './row-expressions.js';

const STAFF_COUNT = 47;
const STAFF_ID = buildId(`n % ${STAFF_COUNT}`);
const IS_OPEN = 'n % 500 = 0';
const IS_UNDECIDED = 'n % 500 IN (0, 20)';
const AUDIT_ACTIONS = ['view_identity_check', 'approve_identity_check', 'close_report'];

export function defineConsoleTables({ records, createdAt, hostId, renterId }) {
  return {
    StaffMember: {
      where: `n < ${STAFF_COUNT}`,
      templateId: records.agent.id,
      columns: { id: ROW_ID, email: `'agent' || n || '@example.com'`, createdAt },
    },
    AuditEntry: {
      columns: {
        id: ROW_ID,
        staffId: STAFF_ID,
        action: buildCycle(AUDIT_ACTIONS),
        targetId: ROW_ID,
        userId: hostId,
        reason: `'Case ' || ${RARE_WORD}`,
        createdAt,
      },
    },
    StaffNote: {
      step: 20,
      columns: { id: ROW_ID, userId: hostId, staffId: STAFF_ID, text: `'Called back.'`, createdAt },
    },
    Report: {
      step: 10,
      templateId: records.report.id,
      columns: {
        id: ROW_ID,
        reporterId: renterId,
        targetType: `'listing'`,
        targetId: ROW_ID,
        subjectId: hostId,
        status: buildCase(IS_OPEN, `'open'`, `'closed'`),
        outcome: buildCase(IS_OPEN, 'NULL', `'no_violation'`),
        closedAt: buildCase(IS_OPEN, 'NULL', createdAt),
        createdAt,
      },
    },
    Claim: {
      step: 20,
      templateId: records.claim.id,
      columns: {
        id: ROW_ID,
        bookingId: ROW_ID,
        filerId: renterId,
        status: buildCase(IS_UNDECIDED, `'reviewing'`, `'denied'`),
        isAwaitingAnswer: `${IS_UNDECIDED} AND NOT ${IS_OPEN}`,
        decidedAt: buildCase(IS_UNDECIDED, 'NULL', createdAt),
        createdAt,
      },
    },
    ClaimMessage: {
      step: 20,
      columns: { claimId: ROW_ID, kind: `'question'`, text: `'When did it happen?'`, createdAt },
    },
    ClaimPhoto: { step: 20, columns: { claimId: ROW_ID, photoId: buildChildId(1) } },
  };
}
