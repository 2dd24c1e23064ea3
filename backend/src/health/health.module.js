import { Module } from '@nestjs/common';
import { HealthController } from './health.controller.js';
import { HttpShutdownService } from './http-shutdown.service.js';

@Module({ controllers: [HealthController], providers: [HttpShutdownService] })
export class HealthModule {}
