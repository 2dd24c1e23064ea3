import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BookingLifecycleModule } from '../booking-lifecycle/booking-lifecycle.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { IdentityModule } from '../identity/identity.module.js';
import { DeadlinesModule } from '../jobs/deadlines.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { PaymentMethodsModule } from '../payment-methods/payment-methods.module.js';
import { VerificationModule } from '../verification/verification.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { DeletionMailService } from './deletion-mail.service.js';
import { DeletionPreviewService } from './deletion-preview.service.js';
import { PersonalDataService } from './personal-data.service.js';
import { RetainedDataService } from './retained-data.service.js';

@Module({
  imports: [
    AuthModule,
    BookingLifecycleModule,
    BookingsModule,
    DeadlinesModule,
    IdentityModule,
    ListingsModule,
    PaymentMethodsModule,
    VerificationModule,
  ],
  controllers: [AccountDeletionController],
  providers: [
    AccountDeletionService,
    DeletionMailService,
    DeletionPreviewService,
    PersonalDataService,
    RetainedDataService,
  ],
})
export class AccountDeletionModule {}
