import { renderANSI } from 'uqr';
import { DatabasePool } from '../database/database-pool.js';
import { PrismaService } from '../database/prisma.service.js';
import { ApiError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { KeyringService } from '../keyring/keyring.service.js';
import { loadSettings } from '../settings/settings.js';
import { AuditLogService } from '../staff/audit-log.service.js';
import { StaffAccountsService } from '../staff/staff-accounts.service.js';
import { UsageError } from './run-command.js';

/** Calls `createEnrollment` with a StaffAccountsService, and prints the TOTP secret it returns. */
export async function enrollStaff(createEnrollment) {
  const settings = loadSettings(process.env, ['APP_SECRET', 'DATABASE_POOL_SIZE', 'DATABASE_URL']);
  const pool = new DatabasePool(settings);
  const prisma = new PrismaService(pool);
  const clock = new Clock();
  const auditLog = new AuditLogService(prisma, clock);
  const accounts = new StaffAccountsService(prisma, clock, new KeyringService(settings), auditLog);

  try {
    const { name, email, role, totpSecret, totpUri } = await createEnrollment(accounts);
    console.log(`${name} (${role}) can sign in at /console as ${email}.`);
    console.log('Scan this code with an authenticator app. It is not shown again.');
    console.log(`${renderANSI(totpUri)}\nSetup key: ${totpSecret}`);
  } catch (error) {
    throw error instanceof ApiError ? new UsageError(error.message) : error;
  } finally {
    await pool.end();
  }
}
