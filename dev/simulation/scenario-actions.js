import { RefundsService } from '@stowhood/backend/billing/refunds.service';
import { BookingActionsService } from '@stowhood/backend/bookings/booking-actions.service';
import { BookingRequestsService } from '@stowhood/backend/bookings/booking-requests.service';
import { ConflictError, PaymentDeclinedError } from '@stowhood/backend/http/api-errors';
import { addCalendarDays, getCalendarDate } from '@stowhood/domain/calendar-dates';

/** Members act without checking the state first, so a 402 or 409 is an expected outcome. */
export async function ignoreRefusal(operation) {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof ConflictError || error instanceof PaymentDeclinedError) return undefined;
    throw error;
  }
}

/** Returns the steps of generate-scenarios.js by name. Each takes the scenario. */
export function createScenarioActions({ app, clock, prisma, sandbox }, { listings }) {
  const bookingActions = app.get(BookingActionsService);

  function requestListing({ renter, planId, startsInDays }, listing) {
    return app.get(BookingRequestsService).createRequest(renter.id, {
      listingId: listing.id,
      planId,
      startDate: addCalendarDays(getCalendarDate(clock.now(), listing.timeZone), startsInDays),
      itemCategory: 'boxes',
      itemDescription: 'Boxes',
      itemValueCents: 10_000,
      acceptRules: true,
    });
  }

  function findLatestPayment(bookingId) {
    return prisma.payment.findFirst({
      where: { bookingId, status: 'succeeded' },
      orderBy: { periodStart: 'desc' },
    });
  }

  const actions = {
    /** Moves on to the next listing while one is full, so that each scenario makes a booking. */
    async request(scenario) {
      for (let offset = 0; offset < listings.length; offset += 1) {
        scenario.listing = listings[(scenario.listingIndex + offset) % listings.length];
        scenario.bookingId = await ignoreRefusal(requestListing(scenario, scenario.listing));
        if (scenario.bookingId) return;
      }
      throw new Error(`None of the ${listings.length} listings accepted the request`);
    },
    approve: ({ listing, bookingId }) => bookingActions.approveRequest(listing.hostId, bookingId),
    decline: ({ listing, bookingId }) => bookingActions.declineRequest(listing.hostId, bookingId),
    cancel: ({ listing, bookingId }) => bookingActions.cancelBooking(listing.hostId, bookingId),
    withdraw: ({ renter, bookingId }) => bookingActions.cancelBooking(renter.id, bookingId),
    pay: ({ renter, bookingId }) => bookingActions.payOverduePeriod(renter.id, bookingId),
    end: ({ listing, renter, endingRole, bookingId }) =>
      bookingActions.endRental(endingRole === 'host' ? listing.hostId : renter.id, bookingId),
    approveAndWithdraw: (scenario) =>
      Promise.all([actions.approve(scenario), actions.withdraw(scenario)].map(ignoreRefusal)),

    breakCard: ({ renter }) => sandbox.setBehavior(renter.card.providerRef, 'declines'),
    repairCard: ({ renter }) => sandbox.setBehavior(renter.card.providerRef, 'succeeds'),
    breakBankAccount: ({ listing }) =>
      sandbox.setBehavior(listing.payoutAccount.providerRef, 'declines'),
    repairBankAccount: ({ listing }) =>
      sandbox.setBehavior(listing.payoutAccount.providerRef, 'succeeds'),

    async chargeBack({ bookingId }) {
      const payment = await findLatestPayment(bookingId);
      if (payment) await sandbox.createChargeback(payment.providerRef);
    },
    async refundAsGoodwill({ bookingId }) {
      const payment = await findLatestPayment(bookingId);
      if (!payment) return;
      await prisma.$transaction((transaction) =>
        app.get(RefundsService).refundAtPlatformCost(transaction, payment.id),
      );
    },
  };
  return actions;
}
