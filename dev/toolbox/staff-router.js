import { KeyringService } from '@stowhood/backend/keyring/keyring.service';
import { TOTP_KEY_PURPOSE } from '@stowhood/backend/staff/staff-accounts.service';
import express from 'express';
import { DEMO_ACCOUNTS } from '../demo/demo-accounts.js';
import { approveWaitingChecks } from '../fixtures/identity.js';
import { generateTotp, startStaffSession } from '../fixtures/staff.js';
import { ToolboxError } from './toolbox-error.js';

/** Acts as the demo staff member, and as their authenticator app. */
export function createStaffRouter(stack) {
  const router = express.Router();
  const { app, prisma } = stack;

  async function getDemoStaff() {
    const { email } = DEMO_ACCOUNTS.staff;
    const staff = await prisma.staffMember.findUnique({ where: { email, isActive: true } });
    if (!staff) throw new ToolboxError(404, `This database has no active staff member ${email}`);
    return staff;
  }

  router.get('/totp', async (_request, response) => {
    const { encryptedTotpSecret } = await getDemoStaff();
    response.json({
      code: generateTotp(stack, { totpSecret: decryptSecret(app, encryptedTotpSecret) }),
    });
  });

  router.get('/identity-checks', async (_request, response) => {
    const waitingCount = await prisma.identityCheck.count({ where: { status: 'in_review' } });
    response.json({ waitingCount });
  });

  router.post('/identity-checks/approve', async (_request, response) => {
    const staff = await startStaffSession(stack, await getDemoStaff());
    response.json({ approvedCount: await approveWaitingChecks(stack, staff) });
  });

  return router;
}

function decryptSecret(app, encryptedSecret) {
  try {
    return app.get(KeyringService).decryptBytes(TOTP_KEY_PURPOSE, encryptedSecret).toString();
  } catch {
    throw new ToolboxError(409, 'The TOTP secret was encrypted with another checkout’s APP_SECRET');
  }
}
