import { Bind, Controller, Dependencies, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { ValidBody } from '../http/parameters.js';
import { IdempotencyScope } from '../idempotency/idempotency-scope.decorator.js';
import { FileReportDto } from './dto/report.dto.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
@Dependencies(ReportsService)
export class ReportsController {
  constructor(reports) {
    this.reports = reports;
  }

  @Post()
  @ApiOperation({ summary: 'Report a user, listing or message to staff' })
  @Bind(CurrentUser(), ValidBody(FileReportDto), IdempotencyScope())
  fileReport(user, body, idempotencyScope) {
    return this.reports.fileReport(user.id, body, idempotencyScope);
  }
}
