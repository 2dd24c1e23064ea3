import { readRows, selectFields } from './read-rows.js';

/** Leaves out hashes, gateway references, staff notes, and who has blocked the member. */
export async function readAccountRecords(prisma, userId) {
  const where = { userId };
  return {
    devices: await readRows(prisma.session, where, 'deviceName createdAt lastUsedAt'),
    paymentMethods: await readRows(
      prisma.paymentMethod,
      where,
      'brand last4 expiryMonth expiryYear isDefault createdAt',
    ),
    payoutAccount: await prisma.payoutAccount.findUnique({
      where,
      select: selectFields('status bankName last4 createdAt'),
    }),
    savedSpaces: await readRows(prisma.savedSpace, where, 'listingId createdAt'),
    blockedUsers: await readRows(prisma.block, { blockerId: userId }, 'blockedId createdAt'),
    notifications: await readRows(prisma.notification, where, 'topic title body createdAt readAt'),
    notificationPreferences: await prisma.notificationPreference.findMany({
      where,
      select: selectFields('topic banner email sms'),
    }),
  };
}
