import { buildCase, buildCycle, RARE_WORD, ROW_HASH, ROW_ID } from './row-expressions.js';

const GIVEN_NAMES = ['Maya', 'Jordan', 'Priya', 'Luis', 'Hana', 'Omar', 'Grace', 'Theo'];
const IS_IN_REVIEW = 'n % 500 = 100';

export function defineAccountTables({ records, createdAt, currentTime, tomorrow, hostId }) {
  const ownedRow = { id: ROW_ID, userId: ROW_ID, createdAt };
  return {
    User: {
      templateId: records.member.id,
      columns: {
        id: ROW_ID,
        authSubject: ROW_ID,
        displayName: `${buildCycle(GIVEN_NAMES)} || ' ' || ${RARE_WORD}`,
        email: `${RARE_WORD} || n || '@example.com'`,
        phone: `'+' || 12122000000 + n`,
        status: buildCase('n % 500 = 499', `'suspended'`, `'active'`),
        createdAt,
      },
    },
    Session: {
      columns: {
        ...ownedRow,
        userId: buildCase('n % 20 = 0', hostId, ROW_ID),
        lastUsedAt: `${currentTime} - n % 2000 * interval '1 hour'`,
      },
    },
    IdentityCheck: {
      step: 2,
      templateId: records.verifiedCheck.id,
      columns: {
        ...ownedRow,
        status: buildCase(IS_IN_REVIEW, `'in_review'`, `'verified'`),
        linkTokenHash: ROW_HASH,
        documentHash: ROW_HASH,
        encryptedFields: buildCase(IS_IN_REVIEW, 'template."encryptedFields"'),
        submittedAt: createdAt,
        decidedAt: buildCase(IS_IN_REVIEW, 'NULL', createdAt),
        deleteImagesAt: 'NULL',
      },
    },
    IdentityImage: { step: 20, columns: { id: ROW_ID, checkId: ROW_ID, kind: `'selfie'` } },
    BannedIdentifier: { step: 500, columns: { hash: ROW_HASH, createdAt } },
    PaymentMethod: {
      step: 2,
      templateId: records.member.card.id,
      columns: { ...ownedRow, providerRef: ROW_ID },
    },
    PayoutAccount: {
      step: 2,
      columns: { userId: ROW_ID, status: `'ready'`, providerRef: ROW_ID, createdAt },
    },
    GatewaySetup: { step: 200, columns: { ...ownedRow, kind: `'card'`, providerRef: ROW_ID } },
    OneTimeCode: {
      step: 100,
      columns: { scopeHash: ROW_HASH, codeHash: ROW_HASH, attemptCount: 0, expiresAt: tomorrow },
    },
    RateLimitWindow: { step: 20, columns: { keyHash: ROW_HASH, hitCount: 1, endsAt: tomorrow } },
    IdempotentRequest: {
      step: 10,
      columns: { scopeHash: ROW_HASH, userId: ROW_ID, createdAt: currentTime },
    },
  };
}
