import { Bind, Controller, Dependencies, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { CodeDto } from '../auth/dto/code.dto.js';
import { ValidBody } from '../http/parameters.js';
import { ContactChecksService } from './contact-checks.service.js';
import { EmailCheckDto, PhoneCheckDto } from './dto/contact.dto.js';

@Controller('verification')
@Dependencies(ContactChecksService)
export class ContactChecksController {
  constructor(contactChecks) {
    this.contactChecks = contactChecks;
  }

  @Post('phone')
  @HttpCode(200)
  @ApiOperation({ summary: 'Text a code to a phone number to add or change to' })
  @Bind(CurrentUser(), ValidBody(PhoneCheckDto), Ip())
  sendPhoneCode(user, { phone }, ipAddress) {
    return this.contactChecks.sendCode(user, 'phone', phone, ipAddress);
  }

  @Post('phone/confirm')
  @HttpCode(200)
  @ApiOperation({ summary: 'Confirm that code and save the number' })
  @Bind(CurrentUser(), ValidBody(CodeDto))
  confirmPhoneCode(user, { code }) {
    return this.contactChecks.confirmCode(user, 'phone', code);
  }

  @Post('email')
  @HttpCode(200)
  @ApiOperation({ summary: 'Send a code to an e-mail address to add or change to' })
  @Bind(CurrentUser(), ValidBody(EmailCheckDto), Ip())
  sendEmailCode(user, { email }, ipAddress) {
    return this.contactChecks.sendCode(user, 'email', email, ipAddress);
  }

  @Post('email/confirm')
  @HttpCode(200)
  @ApiOperation({ summary: 'Confirm that code and save the address' })
  @Bind(CurrentUser(), ValidBody(CodeDto))
  confirmEmailCode(user, { code }) {
    return this.contactChecks.confirmCode(user, 'email', code);
  }
}
