import { Module } from '@nestjs/common';
import { ModerationModule } from '../moderation/moderation.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { ReportOutcomesService } from './report-outcomes.service.js';
import { ReportQueueService } from './report-queue.service.js';
import { ReportReviewController } from './report-review.controller.js';
import { ReportsController } from './reports.controller.js';
import { ReportsService } from './reports.service.js';

@Module({
  imports: [ModerationModule, StaffModule, UsersModule],
  controllers: [ReportReviewController, ReportsController],
  providers: [ReportOutcomesService, ReportQueueService, ReportsService],
})
export class ReportsModule {}
