import { Dependencies, Injectable } from '@nestjs/common';
import { UserMapper } from '../users/user.mapper.js';

export const REVIEW_INCLUDE = { author: true };

@Injectable()
@Dependencies(UserMapper)
export class ReviewMapper {
  constructor(userMapper) {
    this.userMapper = userMapper;
  }

  /** `review` is loaded with REVIEW_INCLUDE. */
  toResponse(review) {
    return {
      id: review.id,
      bookingId: review.bookingId,
      authorId: review.authorId,
      subjectId: review.subjectId,
      author: this.userMapper.toSummary(review.author),
      authorRole: review.listingId ? 'renter' : 'host',
      stars: review.stars,
      text: review.text,
      createdAt: review.createdAt,
      publishedAt: review.publishedAt,
    };
  }
}
