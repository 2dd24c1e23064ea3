import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.js';
import { MessageMapper } from './message.mapper.js';
import { ThreadsService } from './threads.service.js';

/** The part of messaging that other features write to. It has no routes. */
@Module({
  imports: [PhotosModule],
  providers: [MessageMapper, ThreadsService],
  exports: [MessageMapper, ThreadsService],
})
export class ThreadsModule {}
