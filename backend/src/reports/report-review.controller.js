import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.decorators.js';
import { CloseReportDto, ReportQueueDto } from './dto/report.dto.js';
import { ReportOutcomesService } from './report-outcomes.service.js';
import { ReportQueueService } from './report-queue.service.js';

@Controller('staff/reports')
@StaffOnly()
@Dependencies(ReportQueueService, ReportOutcomesService)
export class ReportReviewController {
  constructor(queue, outcomes) {
    this.queue = queue;
    this.outcomes = outcomes;
  }

  @Get()
  @ApiOperation({ summary: 'List reports; by default the open ones, oldest first' })
  @Bind(ValidQuery(ReportQueueDto))
  listReports(query) {
    return this.queue.listReports(query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a report with the conversation that gives it context' })
  @Bind(IdParam())
  getReport(reportId) {
    return this.queue.getReport(reportId);
  }

  @Post(':id/close')
  @HttpCode(204)
  @ApiOperation({ summary: 'Close a report and carry out its outcome' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(CloseReportDto))
  closeReport(staff, reportId, body) {
    return this.outcomes.closeReport(staff.id, reportId, body);
  }
}
