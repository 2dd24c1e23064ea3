import { addCalendarDays, getCalendarDate } from '@stowhood/domain/calendar-dates';

/** Returns the steps of generate-scenarios.js by name. Each takes the scenario. */
export function createScenarioActions({ clock, prisma, sandbox }, { listings }, apiProcesses) {
  let commandCount = 0;

  function sendCommand(commandName, ...parameters) {
    commandCount += 1;
    return apiProcesses[commandCount % apiProcesses.length].sendCommand(commandName, ...parameters);
  }

  function requestListing({ renter, planId, startsInDays }, listing) {
    return sendCommand('createRequest', renter.id, {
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
        const booking = await requestListing(scenario, scenario.listing);
        scenario.bookingId = booking?.id;
        if (booking) return;
      }
      throw new Error(`None of the ${listings.length} listings accepted the request`);
    },
    approve: ({ listing, bookingId }) => sendCommand('approveRequest', listing.hostId, bookingId),
    decline: ({ listing, bookingId }) => sendCommand('declineRequest', listing.hostId, bookingId),
    cancel: ({ listing, bookingId }) => sendCommand('cancelBooking', listing.hostId, bookingId),
    withdraw: ({ renter, bookingId }) => sendCommand('cancelBooking', renter.id, bookingId),
    pay: ({ renter, bookingId }) => sendCommand('payOverduePeriod', renter.id, bookingId),
    end: ({ listing, renter, endingRole, bookingId }) =>
      sendCommand('endRental', endingRole === 'host' ? listing.hostId : renter.id, bookingId),
    approveAndWithdraw: (scenario) =>
      Promise.all([actions.approve(scenario), actions.withdraw(scenario)]),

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
      if (payment) await sendCommand('refundAtPlatformCost', payment.id);
    },
  };
  return actions;
}
