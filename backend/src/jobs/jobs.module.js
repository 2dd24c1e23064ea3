import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { JobRecoveryService } from './job-recovery.service.js';
import { JobRunnerService } from './job-runner.service.js';
import { TaskRegistryService } from './task-registry.service.js';

@Module({
  imports: [DiscoveryModule],
  providers: [JobRecoveryService, JobRunnerService, TaskRegistryService],
})
export class JobsModule {}
