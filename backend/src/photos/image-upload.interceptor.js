import { createParamDecorator, Injectable } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE } from '@stowhood/domain/photos';
import { ApiError, ValidationError } from '../http/api-errors.js';

const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 };

/** Reads the multipart part named "file" into memory, within the photo size limit. */
@Injectable()
export class ImageUploadInterceptor extends FileInterceptor('file', { limits: MULTIPART_LIMITS }) {
  async intercept(context, next) {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      if (error.status === 413) throw new ApiError(413, 'too_large', PHOTO_TOO_LARGE_MESSAGE);
      throw new ValidationError({ file: 'That upload could not be read. Please try again.' });
    }
  }
}

/** Binds the bytes that ImageUploadInterceptor read. */
export const UploadedImage = createParamDecorator((_data, context) => {
  const { file } = context.switchToHttp().getRequest();
  if (!file) throw new ValidationError({ file: 'Choose a photo to upload.' });
  return file.buffer;
});
