import { ApiProperty } from '@nestjs/swagger';
import { DOCUMENT_TYPES, IDENTITY_IMAGE_LABELS } from '@stowhood/domain/identity';
import { Allow } from 'class-validator';
import { EnumField } from '../../http/dto-fields.js';

export class DocumentTypeDto {
  @EnumField(Object.keys(DOCUMENT_TYPES))
  documentType;
}

export class IdentityImageDto {
  @EnumField(Object.keys(IDENTITY_IMAGE_LABELS))
  kind;

  @ApiProperty({ type: String, format: 'binary' })
  @Allow()
  file;
}
