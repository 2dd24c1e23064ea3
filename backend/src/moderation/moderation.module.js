import { Module } from '@nestjs/common';
import { BookingLifecycleModule } from '../booking-lifecycle/booking-lifecycle.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { ListingModerationService } from './listing-moderation.service.js';
import { MemberModerationService } from './member-moderation.service.js';
import { ModerationController } from './moderation.controller.js';

@Module({
  imports: [BookingLifecycleModule, StaffModule],
  controllers: [ModerationController],
  providers: [ListingModerationService, MemberModerationService],
  exports: [ListingModerationService, MemberModerationService],
})
export class ModerationModule {}
