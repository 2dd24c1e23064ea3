import { Dependencies, Injectable } from '@nestjs/common';
import { lockOwnAccount } from '../auth/lock-own-account.js';
import { OpenRequestsService } from '../booking-lifecycle/open-requests.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError } from '../http/api-errors.js';
import { ListingStatusService } from '../listings/listing-status.service.js';
import { DeletionMailService } from './deletion-mail.service.js';
import { findBlockingRentals } from './find-blocking-rentals.js';
import { PersonalDataService } from './personal-data.service.js';
import { readSettlement } from './read-settlement.js';
import { RetainedDataService } from './retained-data.service.js';

const PAYOUT_PROBLEM_MESSAGES = {
  account_missing:
    'Set up payouts in Earnings before you delete your account, so that we can still pay you.',
  transfer_refused:
    'Your bank refused money that we owe you. Change your payout account in Earnings, and come back once it’s sent.',
};

@Injectable()
@Dependencies(
  PrismaService,
  ListingStatusService,
  OpenRequestsService,
  PersonalDataService,
  RetainedDataService,
  DeletionMailService,
)
export class AccountDeletionService {
  constructor(prisma, listingStatus, openRequests, personalData, retainedData, deletionMail) {
    this.prisma = prisma;
    this.listingStatus = listingStatus;
    this.openRequests = openRequests;
    this.personalData = personalData;
    this.retainedData = retainedData;
    this.deletionMail = deletionMail;
  }

  async deleteAccount(userId) {
    const { email } = await this.prisma.$transaction(async (transaction) => {
      // A request or an approval locks both parties, so it comes wholly before or after this.
      const user = await lockOwnAccount(transaction, userId);
      await assertNoBlockingRentals(transaction, userId);
      await assertNoPayoutProblem(transaction, userId);

      await this.listingStatus.eraseHostListings(transaction, userId);
      await this.openRequests.closeOpenRequests(
        transaction,
        { renterId: userId },
        'account_deleted',
      );
      await this.personalData.erasePersonalData(transaction, user);
      await this.retainedData.eraseUnneededData(transaction, userId);
      return user;
    });
    if (email) await this.deletionMail.sendConfirmation(email);
  }
}

async function assertNoBlockingRentals(transaction, userId) {
  const rentals = await findBlockingRentals(transaction, userId);
  if (rentals.length > 0) {
    throw new ConflictError(
      'account_has_rentals',
      'You can’t delete your account while a rental is under way. End it, and come back once it’s complete.',
      { bookingIds: rentals.map(({ id }) => id) },
    );
  }
}

async function assertNoPayoutProblem(transaction, userId) {
  const { payoutProblem } = await readSettlement(transaction, userId);
  if (payoutProblem) {
    throw new ConflictError('account_not_payable', PAYOUT_PROBLEM_MESSAGES[payoutProblem]);
  }
}
