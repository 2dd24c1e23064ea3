import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { KeyringService } from '../keyring/keyring.service.js';
import { UsersModule } from '../users/users.module.js';
import { CodeDeliveryService } from './code-delivery.service.js';
import { CodesService } from './codes.service.js';
import { SessionGuard } from './session.guard.js';
import { SessionsService } from './sessions.service.js';
import { SignInController } from './sign-in.controller.js';
import { SignInService } from './sign-in.service.js';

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
  controllers: [SignInController],
  providers: [
    CodeDeliveryService,
    CodesService,
    SessionsService,
    SignInService,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [CodesService, SessionsService],
})
export class AuthModule {}
