import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { JobRunnerService } from './job-runner.service.js';

@Module({ imports: [DiscoveryModule], providers: [JobRunnerService] })
export class JobsModule {}
