import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/access.decorators.js';
import { DatabasePool } from '../database/database-pool.js';
import { UnavailableError } from '../http/api-errors.js';

const READINESS_TIMEOUT_MS = 2000;

@Controller('health')
@Public()
@Dependencies(DatabasePool)
export class HealthController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @ApiOperation({ summary: 'Liveness: the process responds' })
  checkLiveness() {
    return { status: 'ok' };
  }

  @Get('ready')
  @ApiOperation({ summary: 'Readiness: the database responds' })
  async checkReadiness() {
    try {
      await this.pool.query({ text: 'SELECT 1', query_timeout: READINESS_TIMEOUT_MS });
    } catch (error) {
      throw new UnavailableError('The database is unreachable.', error);
    }
    return { status: 'ok' };
  }
}
