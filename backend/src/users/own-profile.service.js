import { Dependencies, Injectable } from '@nestjs/common';
import { hasAcceptedCurrentTerms, TERMS_VERSION } from '@stowhood/domain/account';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { UnauthorizedError, ValidationError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { PhotosService } from '../photos/photos.service.js';
import { UserMapper } from './user.mapper.js';

@Injectable()
@Dependencies(PrismaService, Clock, PhotosService, UserMapper)
export class OwnProfileService {
  constructor(prisma, clock, photos, userMapper) {
    this.prisma = prisma;
    this.clock = clock;
    this.photos = photos;
    this.userMapper = userMapper;
  }

  async getProfile(userId) {
    const user = await this.prisma.user.findUniqueOrThrow({ where: { id: userId } });
    return this.userMapper.toOwnProfile(user);
  }

  updateProfile(userId, { displayName, city, bio, photoId, acceptTerms }) {
    return this.prisma.$transaction(async (transaction) => {
      await lockRow(transaction, 'User', userId);
      const user = await transaction.user.findUniqueOrThrow({ where: { id: userId } });
      if (user.status === 'deleted') throw new UnauthorizedError();

      const data = { displayName, city, bio, photoId };
      if (acceptTerms && !hasAcceptedCurrentTerms(user)) {
        // The terms gate messaging and booking, so this keeps nameless members out of both.
        if (!displayName && !user.displayName) {
          throw new ValidationError({ displayName: 'Name is required.' });
        }
        data.termsAcceptedAt = this.clock.now();
        data.termsVersion = TERMS_VERSION;
      }
      if (photoId !== undefined) await this.#replacePhoto(transaction, user, photoId);

      const updatedUser = await transaction.user.update({ where: { id: userId }, data });
      return this.userMapper.toOwnProfile(updatedUser);
    });
  }

  async #replacePhoto(transaction, user, photoId) {
    if (photoId === user.photoId) return;
    if (user.photoId) await this.photos.releasePhotos(transaction, [user.photoId]);
    if (photoId) {
      const attachment = { ownerId: user.id, purpose: 'profile', fieldName: 'photoId' };
      await this.photos.attachPhotos(transaction, [photoId], attachment);
    }
  }
}
