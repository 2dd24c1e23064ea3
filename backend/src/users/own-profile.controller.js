import { Bind, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { ValidBody } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { UpdateOwnProfileDto } from './dto/update-profile.dto.js';
import { OwnProfileService } from './own-profile.service.js';

@Controller('me')
@Dependencies(OwnProfileService)
export class OwnProfileController {
  constructor(ownProfile) {
    this.ownProfile = ownProfile;
  }

  @Get()
  @ApiOperation({ summary: 'Read my profile' })
  @Bind(CurrentUser())
  getProfile(user) {
    return this.ownProfile.getProfile(user.id);
  }

  @Patch()
  @SafeToRerun()
  @ApiOperation({ summary: 'Edit my profile or accept the terms' })
  @Bind(CurrentUser(), ValidBody(UpdateOwnProfileDto))
  updateProfile(user, body) {
    return this.ownProfile.updateProfile(user.id, body);
  }
}
