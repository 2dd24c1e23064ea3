import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Header,
  Post,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { ApiConsumes, ApiOperation, ApiParam } from '@nestjs/swagger';
import { Public } from '../../auth/access.decorators.js';
import { ValidBody } from '../../http/parameters.js';
import { ImageUploadInterceptor, UploadedImage } from '../../photos/image-upload.interceptor.js';
import { DocumentTypeDto, IdentityImageDto } from '../dto/flow.dto.js';
import { CurrentCheck, FlowLinkGuard } from './flow-link.guard.js';
import { getFlowState } from './flow-state.js';
import { FlowStepsService } from './flow-steps.service.js';

@Controller('identity/:token')
@Public()
@UseGuards(FlowLinkGuard)
@ApiParam({
  name: 'token',
  type: String,
  description: 'Valid only with the cookie that its page set',
})
@Dependencies(FlowStepsService)
export class FlowStepsController {
  constructor(steps) {
    this.steps = steps;
  }

  @Get('state')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Read the current step of a hosted ID check' })
  @Bind(CurrentCheck())
  getState(check) {
    return getFlowState(check);
  }

  @Post('consent')
  @ApiOperation({ summary: 'Consent to the ID check' })
  @Bind(CurrentCheck())
  recordConsent(check) {
    return this.steps.recordConsent(check);
  }

  @Post('document-type')
  @ApiOperation({ summary: 'Choose the document, which starts the photos over' })
  @Bind(CurrentCheck(), ValidBody(DocumentTypeDto))
  chooseDocumentType(check, { documentType }) {
    return this.steps.chooseDocumentType(check, documentType);
  }

  @Post('images')
  @UseInterceptors(ImageUploadInterceptor)
  @ApiOperation({ summary: 'Upload the next photo; the selfie sends the check for review' })
  @ApiConsumes('multipart/form-data')
  @Bind(CurrentCheck(), ValidBody(IdentityImageDto), UploadedImage())
  addImage(check, { kind }, bytes) {
    return this.steps.addImage(check, kind, bytes);
  }

  @Post('skip-reading')
  @ApiOperation({ summary: 'Go on with a document photo that could not be read' })
  @Bind(CurrentCheck())
  skipReading(check) {
    return this.steps.skipReading(check);
  }
}
