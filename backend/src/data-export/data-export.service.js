import { Dependencies, Injectable } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import { BookingDetailMapper, DETAIL_INCLUDE } from '../bookings/booking-detail.mapper.js';
import { PrismaService } from '../database/prisma.service.js';
import { DocumentFieldsService } from '../identity/document-fields.service.js';
import { Clock } from '../integrations/clock.js';
import { PhotoMapper } from '../photos/photo.mapper.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { buildPartyFilter } from '../bookings/booking-access.js';
import { UserMapper } from '../users/user.mapper.js';
import { readAccountRecords } from './read-account-records.js';
import { readMarketplaceRecords } from './read-marketplace-records.js';
import { readRows } from './read-rows.js';

const EXPORT_LIMIT = {
  name: 'exports-per-user',
  maxHits: 5,
  windowSeconds: secondsInHour,
  message: 'You’ve just downloaded your data several times.',
};

const IDENTITY_CHECK_FIELDS = `
  status documentType encryptedFields rejectionReason createdAt consentedAt submittedAt decidedAt`;

const NOTES = [
  'Amounts are in US cents, lengths in feet, and times in UTC.',
  'Payments, payouts and hand-over records are under each booking.',
  'Links to private photos expire soon. Download your data again for new ones.',
  'Your ID photos are for staff only. What we read from them is under each ID check until we delete it.',
];

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  RateLimitsService,
  UserMapper,
  BookingDetailMapper,
  PhotoMapper,
  DocumentFieldsService,
)
export class DataExportService {
  constructor(
    prisma,
    clock,
    rateLimits,
    userMapper,
    bookingDetailMapper,
    photoMapper,
    documentFields,
  ) {
    this.prisma = prisma;
    this.clock = clock;
    this.rateLimits = rateLimits;
    this.userMapper = userMapper;
    this.bookingDetailMapper = bookingDetailMapper;
    this.photoMapper = photoMapper;
    this.documentFields = documentFields;
  }

  async exportData(userId) {
    await this.rateLimits.consumeHit(EXPORT_LIMIT, userId);
    const user = await this.prisma.user.findUniqueOrThrow({ where: { id: userId } });
    return {
      exportedAt: this.clock.now(),
      notes: NOTES,
      profile: { ...this.userMapper.toPrivateProfile(user), termsVersion: user.termsVersion },
      ...(await readAccountRecords(this.prisma, userId)),
      ...(await readMarketplaceRecords(this.prisma, userId)),
      identityChecks: await this.#readIdentityChecks(userId),
      bookings: await this.#readBookings(userId),
      photos: await this.#readPhotos(userId),
    };
  }

  async #readIdentityChecks(userId) {
    const checks = await readRows(this.prisma.identityCheck, { userId }, IDENTITY_CHECK_FIELDS);
    return checks.map(({ encryptedFields, ...check }) => ({
      ...check,
      document: this.documentFields.decodeFields({ encryptedFields }),
    }));
  }

  /** Uses the mapper of `GET /bookings/:id`, which decides who sees the address and the card. */
  async #readBookings(userId) {
    const bookings = await this.prisma.booking.findMany({
      where: buildPartyFilter(userId),
      include: DETAIL_INCLUDE,
      orderBy: { id: 'asc' },
    });
    return bookings.map((booking) => this.bookingDetailMapper.toDetail(booking, userId));
  }

  async #readPhotos(ownerId) {
    const photos = await this.prisma.photo.findMany({
      where: { ownerId, deleteAfter: null },
      orderBy: { createdAt: 'asc' },
    });
    return photos.map((photo) => ({
      id: photo.id,
      purpose: photo.purpose,
      url: this.photoMapper.toPhoto(photo).url,
      createdAt: photo.createdAt,
    }));
  }
}
