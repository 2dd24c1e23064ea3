import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { UsersModule } from '../users/users.module.js';
import { ContactAlertsService } from './contact-alerts.service.js';
import { ContactChecksController } from './contact-checks.controller.js';
import { ContactChecksService } from './contact-checks.service.js';
import { ContactUpdatesService } from './contact-updates.service.js';

@Module({
  imports: [AuthModule, UsersModule],
  controllers: [ContactChecksController],
  providers: [ContactAlertsService, ContactChecksService, ContactUpdatesService],
  exports: [ContactAlertsService],
})
export class VerificationModule {}
