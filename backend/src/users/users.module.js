import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.js';
import { OwnProfileController } from './own-profile.controller.js';
import { OwnProfileService } from './own-profile.service.js';
import { UserMapper } from './user.mapper.js';

@Module({
  imports: [PhotosModule],
  controllers: [OwnProfileController],
  providers: [OwnProfileService, UserMapper],
  exports: [UserMapper],
})
export class UsersModule {}
