import { ACCOUNT_RULES, normalizeEmail } from '@stowhood/domain/account';
import { validateText } from '@stowhood/domain/field-rules';
import { STAFF_ROLES, STAFF_RULES } from '@stowhood/domain/staff-rules';
import { enrollStaff } from './enroll-staff.js';
import { runCommand, UsageError } from './run-command.js';

await runCommand(async () => {
  const [emailText, name, role = 'agent', ...extraArguments] = process.argv.slice(2);
  if (!name || !STAFF_ROLES.includes(role) || extraArguments.length > 0) {
    throw new UsageError(
      `Usage: npm run staff:add -- EMAIL "FULL NAME" [${STAFF_ROLES.join('|')}]`,
    );
  }
  const email = normalizeEmail(emailText);
  const message = validateText(email, ACCOUNT_RULES.email) ?? validateText(name, STAFF_RULES.name);
  if (message) throw new UsageError(message);

  await enrollStaff((accounts) => accounts.addStaff(null, { email, name: name.trim(), role }));
});
