import { Module } from '@nestjs/common';
import { MetricsServerService } from './metrics-server.service.js';
import { MetricsService } from './metrics.service.js';

@Module({ providers: [MetricsService, MetricsServerService] })
export class MetricsModule {}
