import { Bind, Controller, Dependencies, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { ValidBody } from '../http/parameters.js';
import { CurrentUser } from './access.decorators.js';
import { CodeDto } from './dto/code.dto.js';
import { StepUpService } from './step-up.service.js';

@Controller('auth/step-up')
@Dependencies(StepUpService)
export class StepUpController {
  constructor(stepUp) {
    this.stepUp = stepUp;
  }

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: 'Send the code that a sensitive change needs' })
  @Bind(CurrentUser(), Ip())
  sendCode(user, ipAddress) {
    return this.stepUp.sendCode(user, ipAddress);
  }

  @Post('confirm')
  @HttpCode(204)
  @ApiOperation({ summary: 'Confirm that code, which briefly allows sensitive changes' })
  @Bind(CurrentUser(), ValidBody(CodeDto))
  confirmCode(user, { code }) {
    return this.stepUp.confirmCode(user, code);
  }
}
