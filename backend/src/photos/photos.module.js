import { Module } from '@nestjs/common';
import { PhotoFilesService } from './photo-files.service.js';
import { PhotoSignaturesService } from './photo-signatures.service.js';
import { PhotoMapper } from './photo.mapper.js';
import { PhotosController } from './photos.controller.js';
import { PhotosService } from './photos.service.js';

@Module({
  controllers: [PhotosController],
  providers: [PhotoFilesService, PhotoMapper, PhotoSignaturesService, PhotosService],
  exports: [PhotoMapper, PhotosService],
})
export class PhotosModule {}
