import { Prisma } from './prisma.service.js';

/**
 * Locks one row of `modelName` until `transaction` ends. To avoid deadlocks, lock in the order
 * User, Listing, Booking, then anything else.
 */
export async function lockRow(transaction, modelName, id) {
  const table = Prisma.raw(`"${Prisma.ModelName[modelName]}"`);
  await transaction.$executeRaw`SELECT 1 FROM ${table} WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
}
