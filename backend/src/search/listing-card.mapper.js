import { Dependencies, Injectable } from '@nestjs/common';
import { PhotoMapper } from '../photos/photo.mapper.js';

@Injectable()
@Dependencies(PhotoMapper)
export class ListingCardMapper {
  constructor(photoMapper) {
    this.photoMapper = photoMapper;
  }

  /** Maps a ListingCard row, whose `fields` are in the order that refresh_listing_cards writes. */
  toCard({ listingId, fields }) {
    const [
      title,
      spaceType,
      widthFt,
      lengthFt,
      areaSqFt,
      monthlyPriceCents,
      approxLat,
      approxLng,
      locality,
      accessType,
      climateControlled,
      rating,
      reviewCount,
      coverPhotoId,
      coverBlurhash,
    ] = fields;
    return {
      id: listingId,
      title,
      spaceType,
      widthFt,
      lengthFt,
      areaSqFt,
      monthlyPriceCents,
      approxLat,
      approxLng,
      locality,
      accessType,
      climateControlled,
      rating,
      reviewCount,
      photo: coverPhotoId && {
        thumbnailUrl: this.photoMapper.buildPublicUrl(coverPhotoId, 'thumbnail'),
        blurhash: coverBlurhash,
      },
    };
  }
}
