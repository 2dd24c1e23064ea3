import { formatPrice } from '@stowhood/domain/money';
import express from 'express';
import { ToolboxError } from './toolbox-error.js';

const FAULTS = ['none', 'slow', 'server_error', 'lost_reply'];
const SLOW_DELAY_MS = 5000;
const RECENT_CHARGE_COUNT = 6;

export function createSandboxRouter({ prisma, sandbox }) {
  const router = express.Router();
  let currentFault = 'none';

  router.get('/', async (_request, response) => {
    const charges = sandbox.listRecords('charges').slice(-RECENT_CHARGE_COUNT).toReversed();
    const payments = await prisma.payment.findMany({
      where: { providerRef: { in: charges.map(({ id }) => id) } },
      select: { providerRef: true, booking: { select: { listingTitle: true } } },
    });
    response.json({
      fault: currentFault,
      charges: charges.map((charge) => describeCharge(charge, payments)),
    });
  });

  router.post('/fault', ({ body: { fault } }, response) => {
    if (!FAULTS.includes(fault)) {
      throw new ToolboxError(422, `fault must be one of ${FAULTS.join(', ')}`);
    }
    currentFault = fault;
    sandbox.slowDelayMs = SLOW_DELAY_MS;
    sandbox.chooseFault = fault === 'none' ? null : () => fault;
    response.json({ fault });
  });

  router.post('/chargebacks', async ({ body: { chargeId } }, response) => {
    const charge = sandbox.listRecords('charges').find(({ id }) => id === chargeId);
    if (!charge) throw new ToolboxError(404, 'No charge has that chargeId');
    const status = getChargeStatus(charge);
    if (status !== 'succeeded') throw new ToolboxError(409, `The charge has status ${status}`);
    response.status(201).json(await sandbox.createChargeback(chargeId));
  });

  return router;
}

function describeCharge(charge, payments) {
  const payment = payments.find(({ providerRef }) => providerRef === charge.id);
  return {
    id: charge.id,
    title: payment?.booking.listingTitle ?? charge.description,
    amount: formatPrice(charge.amountCents),
    status: getChargeStatus(charge),
    createdAt: charge.createdAt,
  };
}

function getChargeStatus({ isChargedBack, refundedCents, status }) {
  if (isChargedBack) return 'charged_back';
  return refundedCents ? 'refunded' : status;
}
