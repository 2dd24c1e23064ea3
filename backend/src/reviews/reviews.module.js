import { Module } from '@nestjs/common';
import { DeadlinesModule } from '../jobs/deadlines.module.js';
import { UsersModule } from '../users/users.module.js';
import { ReviewPublishingService } from './review-publishing.service.js';
import { ReviewMapper } from './review.mapper.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsService } from './reviews.service.js';

@Module({
  imports: [DeadlinesModule, UsersModule],
  controllers: [ReviewsController],
  providers: [ReviewMapper, ReviewPublishingService, ReviewsService],
})
export class ReviewsModule {}
