import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.js';
import { OwnProfileController } from './own-profile.controller.js';
import { OwnProfileService } from './own-profile.service.js';
import { PublicProfileController } from './public-profile.controller.js';
import { PublicProfileService } from './public-profile.service.js';
import { UserMapper } from './user.mapper.js';

@Module({
  imports: [PhotosModule],
  controllers: [OwnProfileController, PublicProfileController],
  providers: [OwnProfileService, PublicProfileService, UserMapper],
  exports: [UserMapper],
})
export class UsersModule {}
