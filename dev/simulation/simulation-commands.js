import { RefundsService } from '@stowhood/backend/billing/refunds.service';
import { BookingActionsService } from '@stowhood/backend/bookings/booking-actions.service';
import { BookingRequestsService } from '@stowhood/backend/bookings/booking-requests.service';
import { PrismaService } from '@stowhood/backend/database/prisma.service';
import { ConflictError, PaymentDeclinedError } from '@stowhood/backend/http/api-errors';
import { createJobControls } from '../stack/job-controls.js';

const MONEY_TASK_PATTERN = /^(billing|bookings|gateway|ledger|payouts):/;

/** Runs the due sweeps and jobs that move bookings or money, and no others. */
export function runMoneyTasks(app) {
  return createJobControls(app).runDueWork(MONEY_TASK_PATTERN);
}

/** What the simulation has its child processes do with the services of `app`. */
export function createSimulationCommands(app) {
  const actions = app.get(BookingActionsService);
  const requests = app.get(BookingRequestsService);
  const refunds = app.get(RefundsService);
  const prisma = app.get(PrismaService);
  return {
    runMoneyTasks: () => runMoneyTasks(app),
    createRequest: (...parameters) => ignoreRefusal(requests.createRequest(...parameters)),
    approveRequest: (...parameters) => ignoreRefusal(actions.approveRequest(...parameters)),
    declineRequest: (...parameters) => ignoreRefusal(actions.declineRequest(...parameters)),
    cancelBooking: (...parameters) => ignoreRefusal(actions.cancelBooking(...parameters)),
    payOverduePeriod: (...parameters) => ignoreRefusal(actions.payOverduePeriod(...parameters)),
    endRental: (...parameters) => ignoreRefusal(actions.endRental(...parameters)),
    refundAtPlatformCost: (paymentId) =>
      ignoreRefusal(
        prisma.$transaction((transaction) => refunds.refundAtPlatformCost(transaction, paymentId)),
      ),
  };
}

/** Members act without checking the state first, so a 402 or 409 is an expected outcome. */
async function ignoreRefusal(operation) {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof ConflictError || error instanceof PaymentDeclinedError) return undefined;
    throw error;
  }
}
