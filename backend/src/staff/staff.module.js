import path from 'node:path';
import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import express from 'express';
import { AuthModule } from '../auth/auth.module.js';
import { KeyringService } from '../keyring/keyring.service.js';
import { AuditLogController } from './audit-log.controller.js';
import { AuditLogService } from './audit-log.service.js';
import { StaffAccountsService } from './staff-accounts.service.js';
import { StaffSessionsService } from './staff-sessions.service.js';
import { StaffSignInController } from './staff-sign-in.controller.js';
import { StaffSignInService } from './staff-sign-in.service.js';
import { TeamController } from './team.controller.js';

const CONSOLE_DIRECTORY = path.join(import.meta.dirname, '../../../console/dist');

@Module({
  imports: [
    AuthModule,
    JwtModule.registerAsync({
      inject: [KeyringService],
      useFactory: (keyring) => ({
        secret: keyring.getKey('staff-session'),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [AuditLogController, StaffSignInController, TeamController],
  providers: [AuditLogService, StaffAccountsService, StaffSessionsService, StaffSignInService],
  exports: [AuditLogService, StaffSessionsService],
})
export class StaffModule {
  configure(consumer) {
    consumer.apply(express.static(CONSOLE_DIRECTORY)).forRoutes('console');
  }
}
