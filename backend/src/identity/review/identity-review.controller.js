import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Header,
  HttpCode,
  Param,
  Post,
  StreamableFile,
} from '@nestjs/common';
import { ApiOperation, ApiParam } from '@nestjs/swagger';
import { IDENTITY_IMAGE_LABELS } from '@stowhood/domain/identity';
import { PageQueryDto } from '../../http/page-query.dto.js';
import { IdParam, ValidBody, ValidQuery } from '../../http/parameters.js';
import { CurrentStaff, StaffOnly } from '../../staff/staff.decorators.js';
import { ApproveIdentityDto, RejectIdentityDto } from '../dto/review.dto.js';
import { IdentityCasesService } from './identity-cases.service.js';
import { IdentityReviewService } from './identity-review.service.js';

@Controller('staff/identity-checks')
@StaffOnly()
@Dependencies(IdentityCasesService, IdentityReviewService)
export class IdentityReviewController {
  constructor(cases, review) {
    this.cases = cases;
    this.review = review;
  }

  @Get()
  @ApiOperation({ summary: 'List the ID checks that wait for review, oldest first' })
  @Bind(ValidQuery(PageQueryDto))
  listQueue({ cursor }) {
    return this.cases.listQueue(cursor);
  }

  @Get(':id')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Read an ID check with its fields and flags (logged)' })
  @Bind(CurrentStaff(), IdParam())
  viewCase(staff, checkId) {
    return this.cases.viewCase(staff, checkId);
  }

  @Get(':id/images/:kind')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Download a photo of an ID check (logged)' })
  @ApiParam({ name: 'kind', enum: Object.keys(IDENTITY_IMAGE_LABELS) })
  @Bind(CurrentStaff(), IdParam(), Param('kind'))
  async viewImage(staff, checkId, kind) {
    const bytes = await this.cases.viewImage(staff, checkId, kind);
    return new StreamableFile(bytes, { type: 'image/jpeg' });
  }

  @Post(':id/approve')
  @HttpCode(204)
  @ApiOperation({ summary: 'Confirm or correct the details of an ID check and grant the badge' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(ApproveIdentityDto))
  approveCheck(staff, checkId, body) {
    return this.review.approveCheck(staff, checkId, body);
  }

  @Post(':id/reject')
  @HttpCode(204)
  @ApiOperation({ summary: 'Reject an ID check with a reason' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(RejectIdentityDto))
  rejectCheck(staff, checkId, body) {
    return this.review.rejectCheck(staff, checkId, body);
  }
}
