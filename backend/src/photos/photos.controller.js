import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Param,
  Post,
  Res,
  UseInterceptors,
} from '@nestjs/common';
import { ApiConsumes, ApiOperation, ApiParam } from '@nestjs/swagger';
import { CurrentUser, Public } from '../auth/access.decorators.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { PhotoLinkQueryDto, UploadPhotoDto } from './dto/photo.dto.js';
import { PHOTO_VARIANTS } from './encode-photo.js';
import { ImageUploadInterceptor, UploadedImage } from './image-upload.interceptor.js';
import { PhotoMapper } from './photo.mapper.js';
import { PhotosService } from './photos.service.js';

@Controller('photos')
@Dependencies(PhotosService, PhotoMapper)
export class PhotosController {
  constructor(photos, photoMapper) {
    this.photos = photos;
    this.photoMapper = photoMapper;
  }

  @Post()
  @UseInterceptors(ImageUploadInterceptor)
  @ApiOperation({ summary: 'Upload a photo' })
  @ApiConsumes('multipart/form-data')
  @Bind(CurrentUser(), ValidBody(UploadPhotoDto), UploadedImage())
  async uploadPhoto(user, { purpose }, bytes) {
    return this.photoMapper.toPhoto(await this.photos.createPhoto(user.id, purpose, bytes));
  }

  @Get(':id/:variant')
  @Public()
  @ApiOperation({ summary: 'Download a photo; a private one needs its signed link' })
  @ApiParam({ name: 'variant', enum: PHOTO_VARIANTS })
  @Bind(IdParam(), Param('variant'), ValidQuery(PhotoLinkQueryDto), Res())
  async downloadPhoto(photoId, variant, link, response) {
    const { filePath, isPublic } = await this.photos.locateFile(photoId, variant, link);
    response.sendFile(filePath, {
      dotfiles: 'allow',
      headers: {
        'Cache-Control': isPublic ? 'public, max-age=86400, immutable' : 'private, max-age=3600',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      },
    });
  }
}
