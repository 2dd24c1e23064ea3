import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser, Requires } from '../auth/access.decorators.js';
import { assertGoodStanding } from '../auth/member-requirements.js';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { CreateReviewDto } from './dto/create-review.dto.js';
import { ReviewsService } from './reviews.service.js';

@Controller()
@Dependencies(ReviewsService)
export class ReviewsController {
  constructor(reviews) {
    this.reviews = reviews;
  }

  @Post('bookings/:id/reviews')
  @SafeToRerun()
  @Requires(assertGoodStanding)
  @ApiOperation({ summary: 'Review the other side of a completed rental' })
  @Bind(CurrentUser(), IdParam(), ValidBody(CreateReviewDto))
  createReview(user, bookingId, body) {
    return this.reviews.createReview(user.id, bookingId, body);
  }

  @Get('bookings/:id/reviews')
  @ApiOperation({ summary: 'Read the reviews of my rental, and whether I can still write one' })
  @Bind(CurrentUser(), IdParam())
  getBookingReviews(user, bookingId) {
    return this.reviews.getBookingReviews(user.id, bookingId);
  }

  @Get('listings/:id/reviews')
  @ApiOperation({ summary: 'List the published reviews of a space' })
  @Bind(IdParam(), ValidQuery(PageQueryDto))
  listListingReviews(listingId, { cursor }) {
    return this.reviews.listPublishedReviews({ listingId }, cursor);
  }

  @Get('users/:id/reviews')
  @ApiOperation({ summary: 'List the published reviews of a member' })
  @Bind(IdParam(), ValidQuery(PageQueryDto))
  listUserReviews(subjectId, { cursor }) {
    return this.reviews.listPublishedReviews({ subjectId }, cursor);
  }
}
