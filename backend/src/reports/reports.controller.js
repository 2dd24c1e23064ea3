import { Bind, Controller, Dependencies, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { ValidBody } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { FileReportDto } from './dto/report.dto.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
@Dependencies(ReportsService)
export class ReportsController {
  constructor(reports) {
    this.reports = reports;
  }

  @Post()
  @SafeToRerun()
  @ApiOperation({ summary: 'Report a user, listing or message to staff' })
  @Bind(CurrentUser(), ValidBody(FileReportDto))
  fileReport(user, body) {
    return this.reports.fileReport(user.id, body);
  }
}
