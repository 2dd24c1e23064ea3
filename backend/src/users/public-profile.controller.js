import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IdParam } from '../http/parameters.js';
import { PublicProfileService } from './public-profile.service.js';

@Controller('users')
@Dependencies(PublicProfileService)
export class PublicProfileController {
  constructor(publicProfile) {
    this.publicProfile = publicProfile;
  }

  @Get(':id')
  @ApiOperation({ summary: 'Read a member’s public profile' })
  @Bind(IdParam())
  getProfile(userId) {
    return this.publicProfile.getProfile(userId);
  }
}
