import { Dependencies, Injectable } from '@nestjs/common';
import { DELETED_MEMBER_NAME } from '@stowhood/domain/account';
import { SessionsService } from '../auth/sessions.service.js';
import { IdentityErasureService } from '../identity/identity-erasure.service.js';
import { Clock } from '../integrations/clock.js';
import { PaymentMethodsService } from '../payment-methods/payment-methods.service.js';
import { ContactAlertsService } from '../verification/contact-alerts.service.js';
import { redactMentions } from './redact-mentions.js';

const DELETED_USER = {
  status: 'deleted',
  displayName: DELETED_MEMBER_NAME,
  email: null,
  phone: null,
  city: '',
  bio: null,
  photoId: null,
  idVerified: false,
  phoneVerified: false,
  rating: null,
  reviewCount: 0,
  suspensionReason: null,
};

/** Erases what a deleted account loses at once. RetainedDataService erases the rest later. */
@Injectable()
@Dependencies(
  Clock,
  SessionsService,
  IdentityErasureService,
  PaymentMethodsService,
  ContactAlertsService,
)
export class PersonalDataService {
  constructor(clock, sessions, identityErasure, paymentMethods, contactAlerts) {
    this.clock = clock;
    this.sessions = sessions;
    this.identityErasure = identityErasure;
    this.paymentMethods = paymentMethods;
    this.contactAlerts = contactAlerts;
  }

  /** `user` is the locked row. */
  async erasePersonalData(transaction, user) {
    await this.identityErasure.eraseIdentityData(transaction, user);
    await this.paymentMethods.removeAllCards(transaction, user.id);
    await this.contactAlerts.cancelPendingAlerts(transaction, user.id);
    await this.sessions.endSessions(transaction, { userId: user.id });
    await this.#releaseProfileAndUnattachedPhotos(transaction, user.id);
    await deletePrivateRows(transaction, user.id);
    await redactMentions(transaction, user);
    await transaction.review.updateMany({ where: { subjectId: user.id }, data: { text: '' } });
    await transaction.user.update({ where: { id: user.id }, data: DELETED_USER });
  }

  #releaseProfileAndUnattachedPhotos(transaction, ownerId) {
    return transaction.photo.updateMany({
      where: { ownerId, OR: [{ purpose: 'profile' }, { deleteAfter: { not: null } }] },
      data: { deleteAfter: this.clock.now() },
    });
  }
}

async function deletePrivateRows(transaction, userId) {
  const where = { userId };
  await transaction.notification.deleteMany({ where });
  await transaction.notificationPreference.deleteMany({ where });
  await transaction.savedSpace.deleteMany({ where });
  await transaction.idempotentRequest.deleteMany({ where });
  await transaction.staffNote.deleteMany({ where });
  await transaction.block.deleteMany({
    where: { OR: [{ blockerId: userId }, { blockedId: userId }] },
  });
}
