import { normalizeEmail } from '@stowhood/domain/account';
import { enrollStaff } from './enroll-staff.js';
import { runCommand, UsageError } from './run-command.js';

await runCommand(async () => {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0)
    throw new UsageError('Usage: npm run staff:reset -- EMAIL');

  await enrollStaff((accounts) =>
    accounts.resetAuthenticator(null, { email: normalizeEmail(email) }),
  );
});
