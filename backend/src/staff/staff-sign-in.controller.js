import { Bind, Controller, Delete, Dependencies, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/access.decorators.js';
import { ValidBody } from '../http/parameters.js';
import { StaffChallengeDto, StaffEmailDto, StaffSessionDto } from './dto/staff-sign-in.dto.js';
import { StaffSessionsService } from './staff-sessions.service.js';
import { StaffSignInService } from './staff-sign-in.service.js';
import { CurrentStaff, StaffOnly } from './staff.decorators.js';

@Controller('staff/auth')
@Dependencies(StaffSignInService, StaffSessionsService)
export class StaffSignInController {
  constructor(signInService, sessions) {
    this.signInService = signInService;
    this.sessions = sessions;
  }

  @Post('code')
  @Public()
  @HttpCode(200)
  @ApiOperation({ summary: 'Send a staff sign-in code by e-mail' })
  @Bind(ValidBody(StaffEmailDto), Ip())
  sendCode({ email }, ipAddress) {
    return this.signInService.sendEmailCode(email, ipAddress);
  }

  @Post('challenge')
  @Public()
  @ApiOperation({ summary: 'Exchange the e-mailed code for a challenge token' })
  @Bind(ValidBody(StaffChallengeDto))
  createChallenge(body) {
    return this.signInService.createChallenge(body);
  }

  @Post('session')
  @Public()
  @ApiOperation({ summary: 'Exchange a challenge token and a TOTP for a staff token' })
  @Bind(ValidBody(StaffSessionDto))
  signIn(body) {
    return this.signInService.signIn(body);
  }

  @Delete('session')
  @StaffOnly()
  @HttpCode(204)
  @ApiOperation({ summary: 'Sign out of the console' })
  @Bind(CurrentStaff())
  signOut(staff) {
    return this.sessions.endSession(staff.sessionId);
  }
}
