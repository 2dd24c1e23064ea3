import { Dependencies, Injectable } from '@nestjs/common';
import { hasAcceptedCurrentTerms, TERMS_VERSION } from '@stowhood/domain/account';
import { lockOwnAccount } from '../auth/lock-own-account.js';
import { PrismaService } from '../database/prisma.service.js';
import { ValidationError } from '../http/api-errors.js';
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
      const user = await lockOwnAccount(transaction, userId);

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
