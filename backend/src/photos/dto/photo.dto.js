import { ApiProperty } from '@nestjs/swagger';
import { PHOTO_PURPOSES } from '@stowhood/domain/photos';
import { Allow } from 'class-validator';
import { EnumField, NumberField, TextField } from '../../http/dto-fields.js';

export class UploadPhotoDto {
  @EnumField(PHOTO_PURPOSES)
  purpose;

  @ApiProperty({ type: String, format: 'binary' })
  @Allow()
  file;
}

export class PhotoLinkQueryDto {
  @NumberField(
    { label: 'expires', min: 0, max: Number.MAX_SAFE_INTEGER, isInteger: true },
    { optional: true, fromQuery: true },
  )
  expires;

  @TextField({ label: 'signature', maxLength: 100 }, { optional: true })
  signature;
}
