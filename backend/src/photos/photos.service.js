import { Dependencies, Injectable } from '@nestjs/common';
import { PUBLIC_PHOTO_PURPOSES } from '@stowhood/domain/photos';
import { addHours } from 'date-fns/addHours';
import { secondsInHour } from 'date-fns/constants';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError, ValidationError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { Sweep } from '../jobs/job.decorators.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { encodePhoto, PHOTO_VARIANTS } from './encode-photo.js';
import { PhotoFilesService } from './photo-files.service.js';
import { PhotoSignaturesService } from './photo-signatures.service.js';

const UNATTACHED_TTL_HOURS = 7 * 24;
const DELETION_BATCH_SIZE = 1000;
const UPLOAD_LIMIT = {
  name: 'uploads-per-user',
  maxHits: 200,
  windowSeconds: secondsInHour,
  message: 'That’s a lot of photos at once.',
};

@Injectable()
@Dependencies(PrismaService, Clock, RateLimitsService, PhotoFilesService, PhotoSignaturesService)
export class PhotosService {
  constructor(prisma, clock, rateLimits, files, signatures) {
    this.prisma = prisma;
    this.clock = clock;
    this.rateLimits = rateLimits;
    this.files = files;
    this.signatures = signatures;
  }

  async createPhoto(ownerId, purpose, bytes) {
    await this.rateLimits.consumeHit(UPLOAD_LIMIT, ownerId);
    const { variants, ...attributes } = await encodePhoto(bytes);

    // The row comes first, so that the sweep also finds the files of an interrupted upload.
    const createdAt = this.clock.now();
    const deleteAfter = addHours(createdAt, UNATTACHED_TTL_HOURS);
    const photo = await this.prisma.photo.create({
      data: { ...attributes, ownerId, purpose, createdAt, deleteAfter },
    });
    await this.files.writeFiles(photo.id, variants);
    return photo;
  }

  async locateFile(photoId, variant, link) {
    const photo = await this.prisma.photo.findFirst({
      where: { id: photoId, ...this.#buildUnexpiredFilter() },
    });
    if (!photo || !PHOTO_VARIANTS.includes(variant)) throw new NotFoundError('photo');

    const isPublic = PUBLIC_PHOTO_PURPOSES.includes(photo.purpose);
    if (!isPublic && !this.signatures.isSignatureValid(photoId, link))
      throw new NotFoundError('photo');
    return { filePath: this.files.getFilePath(photoId, variant), isPublic };
  }

  /** Keeps the photos from being swept. Throws unless `ownerId` uploaded each for `purpose`. */
  async attachPhotos(transaction, photoIds, { ownerId, purpose, fieldName = 'photoIds' }) {
    const attachedPhotos = await transaction.photo.updateManyAndReturn({
      where: { id: { in: photoIds }, ownerId, purpose, ...this.#buildUnexpiredFilter() },
      data: { deleteAfter: null },
      select: { id: true },
    });
    if (attachedPhotos.length === photoIds.length) return;

    const attachedIds = attachedPhotos.map(({ id }) => id);
    throw new ValidationError(
      { [fieldName]: 'A photo is no longer available. Add it again.' },
      'photo_unavailable',
      { photoIds: photoIds.filter((id) => !attachedIds.includes(id)) },
    );
  }

  /** Stops serving the photos at `deleteAfter`; the sweep then deletes them. */
  async releasePhotos(transaction, photoIds, deleteAfter = this.clock.now()) {
    await transaction.photo.updateMany({ where: { id: { in: photoIds } }, data: { deleteAfter } });
  }

  @Sweep('photos:delete-expired')
  async deleteExpiredPhotos() {
    const photos = await this.prisma.photo.findMany({
      where: { deleteAfter: { lte: this.clock.now() } },
      select: { id: true },
      take: DELETION_BATCH_SIZE,
    });
    const photoIds = photos.map(({ id }) => id);
    for (const photoId of photoIds) await this.files.deleteFiles(photoId);
    await this.prisma.photo.deleteMany({ where: { id: { in: photoIds } } });
  }

  #buildUnexpiredFilter() {
    return { OR: [{ deleteAfter: null }, { deleteAfter: { gt: this.clock.now() } }] };
  }
}
