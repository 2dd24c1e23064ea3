import { Dependencies, Injectable } from '@nestjs/common';
import { hasAcceptedCurrentTerms } from '@stowhood/domain/account';
import { PhotoMapper } from '../photos/photo.mapper.js';

@Injectable()
@Dependencies(PhotoMapper)
export class UserMapper {
  constructor(photoMapper) {
    this.photoMapper = photoMapper;
  }

  /** The fields that any member may see. */
  toSummary(user) {
    return {
      id: user.id,
      displayName: user.displayName,
      photoUrl: user.photoId && this.photoMapper.buildPublicUrl(user.photoId, 'thumbnail'),
      idVerified: user.idVerified,
      phoneVerified: user.phoneVerified,
      rating: user.rating,
      reviewCount: user.reviewCount,
      createdAt: user.createdAt,
    };
  }

  toStaffSummary(user) {
    return { ...this.toSummary(user), status: user.status };
  }

  /** Tells that a suspended member is unavailable, but not why, and withholds their free text. */
  toPublicProfile(user) {
    const isAvailable = user.status === 'active';
    return {
      ...this.toSummary(user),
      city: user.city,
      bio: isAvailable ? user.bio : null,
      isAvailable,
      isDeleted: user.status === 'deleted',
    };
  }

  toOwnProfile(user) {
    return { ...this.toPrivateProfile(user), authSubject: user.authSubject };
  }

  /** What staff and the member's data export show. */
  toPrivateProfile(user) {
    return {
      ...this.toSummary(user),
      email: user.email,
      phone: user.phone,
      city: user.city,
      bio: user.bio,
      termsAcceptedAt: user.termsAcceptedAt,
      hasAcceptedCurrentTerms: hasAcceptedCurrentTerms(user),
      status: user.status,
      suspensionReason: user.suspensionReason,
    };
  }
}
