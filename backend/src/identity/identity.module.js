import path from 'node:path';
import { Module } from '@nestjs/common';
import express from 'express';
import { AuthModule } from '../auth/auth.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { DocumentFieldsService } from './document-fields.service.js';
import { FlowLinksService } from './flow/flow-links.service.js';
import { FlowPageController } from './flow/flow-page.controller.js';
import { FlowStepsController } from './flow/flow-steps.controller.js';
import { FlowStepsService } from './flow/flow-steps.service.js';
import { IdentityDecisionsService } from './identity-decisions.service.js';
import { IdentityErasureService } from './identity-erasure.service.js';
import { IdentityRetentionService } from './identity-retention.service.js';
import { IdentityStartService } from './identity-start.service.js';
import { IdentityStatusService } from './identity-status.service.js';
import { IdentityController } from './identity.controller.js';
import { IdentityFilesService } from './images/identity-files.service.js';
import { DocumentReadingService } from './reading/document-reading.service.js';
import { ReadingQueueService } from './reading/reading-queue.service.js';
import { IdentityCaseMapper } from './review/identity-case.mapper.js';
import { IdentityCasesService } from './review/identity-cases.service.js';
import { IdentityReviewController } from './review/identity-review.controller.js';
import { IdentityReviewService } from './review/identity-review.service.js';

@Module({
  imports: [AuthModule, StaffModule, UsersModule],
  controllers: [
    FlowPageController,
    FlowStepsController,
    IdentityController,
    IdentityReviewController,
  ],
  providers: [
    DocumentFieldsService,
    DocumentReadingService,
    FlowLinksService,
    FlowStepsService,
    IdentityCaseMapper,
    IdentityCasesService,
    IdentityDecisionsService,
    IdentityErasureService,
    IdentityFilesService,
    IdentityRetentionService,
    IdentityReviewService,
    IdentityStartService,
    IdentityStatusService,
    ReadingQueueService,
  ],
  exports: [DocumentFieldsService, IdentityErasureService],
})
export class IdentityModule {
  configure(consumer) {
    consumer
      .apply(express.static(path.join(import.meta.dirname, 'flow/public')))
      .forRoutes('assets/identity');
  }
}
