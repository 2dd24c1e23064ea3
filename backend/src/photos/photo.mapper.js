import { Dependencies, Injectable } from '@nestjs/common';
import { PUBLIC_PHOTO_PURPOSES } from '@stowhood/domain/photos';
import { SETTINGS } from '../settings/settings.js';
import { PhotoSignaturesService } from './photo-signatures.service.js';

@Injectable()
@Dependencies(SETTINGS, PhotoSignaturesService)
export class PhotoMapper {
  constructor(settings, signatures) {
    this.settings = settings;
    this.signatures = signatures;
  }

  /** The URL of a listing or profile photo. */
  buildPublicUrl(photoId, variant) {
    return `${this.settings.PUBLIC_URL}/photos/${photoId}/${variant}`;
  }

  /** Signs the links of a private photo, so the caller must already have checked access. */
  toPhoto(photo) {
    const query = PUBLIC_PHOTO_PURPOSES.includes(photo.purpose)
      ? ''
      : `?${new URLSearchParams(this.signatures.signPhoto(photo.id))}`;
    return {
      id: photo.id,
      url: this.buildPublicUrl(photo.id, 'large') + query,
      thumbnailUrl: this.buildPublicUrl(photo.id, 'thumbnail') + query,
      blurhash: photo.blurhash,
      width: photo.width,
      height: photo.height,
    };
  }
}
