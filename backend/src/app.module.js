import { Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BackOfficeModule } from './back-office/back-office.module.js';
import { BlocksModule } from './blocks/blocks.module.js';
import { ConversationsModule } from './conversations/conversations.module.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { ClaimsModule } from './claims/claims.module.js';
import { DataExportModule } from './data-export/data-export.module.js';
import { DatabaseModule } from './database/database.module.js';
import { GatewayModule } from './gateway/gateway.module.js';
import { HealthModule } from './health/health.module.js';
import { HelpModule } from './help/help.module.js';
import { HostedPagesModule } from './hosted-pages/hosted-pages.module.js';
import { IdempotencyModule } from './idempotency/idempotency.module.js';
import { IdentityModule } from './identity/identity.module.js';
import { IntegrationsModule } from './integrations/integrations.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { KeyringModule } from './keyring/keyring.module.js';
import { ListingsModule } from './listings/listings.module.js';
import { LiveGatewayModule } from './live/live-gateway.module.js';
import { LiveModule } from './live/live.module.js';
import { MetricsModule } from './metrics/metrics.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { PlacesModule } from './places/places.module.js';
import { RateLimitsModule } from './rate-limits/rate-limits.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { SearchModule } from './search/search.module.js';
import { StaffModule } from './staff/staff.module.js';
import { UsersModule } from './users/users.module.js';
import { VerificationModule } from './verification/verification.module.js';

@Module({
  imports: [
    // Express tries routes in order, and search takes the most requests.
    SearchModule,
    AccountDeletionModule,
    AuthModule,
    BackOfficeModule,
    BlocksModule,
    ConversationsModule,
    BookingsModule,
    ClaimsModule,
    DatabaseModule,
    DataExportModule,
    GatewayModule,
    HealthModule,
    HelpModule,
    HostedPagesModule,
    IdempotencyModule,
    IdentityModule,
    JobsModule,
    KeyringModule,
    ListingsModule,
    LiveGatewayModule,
    LiveModule,
    MetricsModule,
    NotificationsModule,
    PhotosModule,
    PlacesModule,
    RateLimitsModule,
    ReportsModule,
    ReviewsModule,
    StaffModule,
    UsersModule,
    VerificationModule,
  ],
})
export class AppModule {
  static forRoot(integrations) {
    return { module: AppModule, imports: [IntegrationsModule.forRoot(integrations)] };
  }
}
