import { requireSuccess } from '../../fixtures/api-client.js';
import { postClaimApproval } from '../../fixtures/claims.js';
import { submitIdentityCheck } from '../../fixtures/identity.js';
import { addPayoutAccount } from '../../fixtures/payments.js';
import { fileReport } from '../../fixtures/reports.js';
import { startStaffSession } from '../../fixtures/staff.js';
import { STORED_ITEMS } from '../content/stored-items.js';
import { RentalScript } from './rental-script.js';

const ID_APPLICANTS = [
  { displayName: 'Noor Rahman', hoursAgo: 21, specimen: 'good', hasLongHair: true },
  { displayName: 'Peter Walsh', hoursAgo: 9, specimen: 'unreadable', skinColor: '#f0c09f' },
  { displayName: 'Isaiah Grant', hoursAgo: 3, specimen: 'good', skinColor: '#8d5a38' },
];

/** Schedules the staff console's backlog. Claims are filed on the demo accounts' rentals. */
export function scheduleSupportHistory(demo, rentals) {
  scheduleClaims(demo, rentals);
  scheduleReports(demo);
  scheduleFailedPayout(demo);
  scheduleIdentityChecks(demo);
}

function scheduleClaims({ stack, staff }, { hostRentals, renterRentals }) {
  hostRentals.reviewed
    .setDaysAgo(80)
    .fileClaim('host', {
      description: 'The moving van backed into the garage door and bent the bottom panel.',
      amountCents: 34_000,
    })
    .setDaysAgo(78)
    .addStep(async () => {
      const agent = await startStaffSession(stack, staff);
      const reason = 'The renter confirmed the damage, and the amount matches the repair.';
      await requireSuccess(postClaimApproval(agent, hostRentals.reviewed.claim, { reason }));
    });

  hostRentals.completed.setDaysAgo(2).fileClaim('host', {
    description:
      'The car left an oil stain about three feet wide. The amount is a cleaner’s quote.',
    amountCents: 18_000,
  });

  renterRentals.completed
    .setDaysAgo(3)
    .fileClaim('renter', {
      description: 'The host’s water heater leaked and soaked two boxes of records and books.',
      amountCents: 42_000,
      photoSubject: 'water_damage',
    })
    .setHoursAgo(22)
    .addStep(async () => {
      const agent = await startStaffSession(stack, staff);
      const path = `/staff/claims/${renterRentals.completed.claim.id}/questions`;
      const question = 'Could you list the damaged records, with about what each one cost?';
      await requireSuccess(agent.api.post(path, { question }));
    });
}

function scheduleReports(demo) {
  const { nearbyListings, renters, timeline } = demo;
  const [firstReporter, secondReporter, thirdReporter] = renters.toReversed();
  const { driveway, warehouse } = nearbyListings;

  const chat = new RentalScript(demo, { listing: warehouse, renter: firstReporter })
    .setDaysAgo(2)
    .sendMessage('renter', 'Is there room for four pallets from next month?')
    .sendMessage('host', 'Sure. Skip the app and pay me in cash, and I’ll take $30 off.')
    .addStep(() =>
      fileReport(firstReporter, 'message', chat.lastMessage, {
        reason: 'Asked to pay outside Stowhood',
        details: 'I’d rather keep my protection plan.',
      }),
    );

  timeline.scheduleAction(timeline.getTimeHoursAgo(16), () =>
    fileReport(secondReporter, 'listing', driveway, {
      reason: 'Not the host’s to rent out',
      details: 'I used to live next door, and I think this driveway is shared by two houses.',
    }),
  );
  timeline.scheduleAction(timeline.getTimeHoursAgo(6), () =>
    fileReport(thirdReporter, 'user', warehouse.host, {
      reason: 'Asked to pay outside Stowhood',
      details: 'Offered me a discount for cash when I came to see the space.',
    }),
  );
}

function scheduleFailedPayout(demo) {
  const listing = demo.nearbyListings.warehouse;
  new RentalScript(demo, { listing, renter: demo.renters[0], item: STORED_ITEMS.stock })
    .setDaysAgo(4)
    .addStep(() => addPayoutAccount(demo.stack, listing.host, 'declines'))
    .startRental({ planName: 'Basic' })
    .setHoursAgo(11)
    .fileClaim('renter', {
      description: 'Rain came through the roof onto my pallet. One carton of prints is ruined.',
      amountCents: 65_000,
      photoSubject: 'water_damage',
    });
}

function scheduleIdentityChecks({ stack, members, timeline }) {
  for (const { displayName, hoursAgo, ...document } of ID_APPLICANTS) {
    timeline.scheduleAction(timeline.getTimeHoursAgo(hoursAgo), async () => {
      const applicant = await members.createMember({
        displayName,
        email: `${displayName.replace(' ', '.').toLowerCase()}@example.com`,
        hairLength: document.hasLongHair ? 'long' : 'short',
        idVerified: false,
        createdAt: stack.clock.now(),
      });
      await submitIdentityCheck(stack, applicant, document);
    });
  }
}
