import { Module } from '@nestjs/common';
import { PayoutsModule } from '../payouts/payouts.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { ClaimDecisionsService } from './claim-decisions.service.js';
import { ClaimQueueService } from './claim-queue.service.js';
import { ClaimReviewController } from './claim-review.controller.js';
import { ClaimMapper } from './claim.mapper.js';
import { ClaimsController } from './claims.controller.js';
import { ClaimsService } from './claims.service.js';

@Module({
  imports: [PayoutsModule, PhotosModule, StaffModule, UsersModule],
  controllers: [ClaimReviewController, ClaimsController],
  providers: [ClaimDecisionsService, ClaimMapper, ClaimQueueService, ClaimsService],
})
export class ClaimsModule {}
