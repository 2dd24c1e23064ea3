import { Bind, Controller, Delete, Dependencies, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { ValidBody } from '../http/parameters.js';
import { CurrentUser, Public } from './access.decorators.js';
import { SignInCodeDto, SignInDto } from './dto/sign-in.dto.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
@Dependencies(SignInService, SessionsService)
export class SignInController {
  constructor(signInService, sessions) {
    this.signInService = signInService;
    this.sessions = sessions;
  }

  @Post('code')
  @Public()
  @HttpCode(200)
  @ApiOperation({ summary: 'Send a sign-in code by e-mail or SMS' })
  @Bind(ValidBody(SignInCodeDto), Ip())
  sendCode(body, ipAddress) {
    return this.signInService.sendSignInCode(body, ipAddress);
  }

  @Post('session')
  @Public()
  @ApiOperation({ summary: 'Exchange a sign-in code for a session token' })
  @Bind(ValidBody(SignInDto))
  signIn(body) {
    return this.signInService.signIn(body);
  }

  @Delete('session')
  @HttpCode(204)
  @ApiOperation({ summary: 'Sign out' })
  @Bind(CurrentUser())
  signOut(user) {
    return this.sessions.endSession(user.sessionId);
  }
}
