import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/access.decorators.js';
import { DatabasePool } from '../database/database-pool.js';
import { listPendingMigrations } from '../database/list-pending-migrations.js';
import { ApiError, UnavailableError } from '../http/api-errors.js';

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
  @ApiOperation({ summary: 'Readiness: the database responds and has every migration' })
  async checkReadiness() {
    const pendingNames = await listPendingMigrations(this.pool, READINESS_TIMEOUT_MS).catch(
      (error) => {
        throw new UnavailableError('The database is unreachable.', error);
      },
    );
    if (pendingNames.length > 0) {
      const message = `Run "npm run db:migrate". The database lacks ${pendingNames.join(', ')}.`;
      throw new ApiError(503, 'migrations_pending', message);
    }
    return { status: 'ok' };
  }
}
