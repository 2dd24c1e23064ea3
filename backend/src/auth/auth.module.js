import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { KeyringService } from '../keyring/keyring.service.js';
import { UsersModule } from '../users/users.module.js';
import { BansService } from './bans.service.js';
import { CodeDeliveryService } from './code-delivery.service.js';
import { CodesService } from './codes.service.js';
import { OwnSessionsService } from './own-sessions.service.js';
import { SessionLoader } from './session-loader.js';
import { SessionGuard } from './session.guard.js';
import { SessionsController } from './sessions.controller.js';
import { SessionsService } from './sessions.service.js';
import { SignInController } from './sign-in.controller.js';
import { SignInService } from './sign-in.service.js';
import { SmsCountriesController } from './sms-countries.controller.js';
import { StepUpController } from './step-up.controller.js';
import { StepUpService } from './step-up.service.js';

@Module({
  imports: [
    UsersModule,
    JwtModule.registerAsync({
      inject: [KeyringService],
      useFactory: (keyring) => ({
        secret: keyring.getKey('member-session'),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [SessionsController, SignInController, SmsCountriesController, StepUpController],
  providers: [
    BansService,
    CodeDeliveryService,
    CodesService,
    OwnSessionsService,
    SessionLoader,
    SessionsService,
    SignInService,
    StepUpService,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [BansService, CodesService, SessionsService, StepUpService],
})
export class AuthModule {}
