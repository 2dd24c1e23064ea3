import { Dependencies, Injectable } from '@nestjs/common';
import { isListingFull } from '@stowhood/domain/listing-rules';
import { PhotoMapper } from '../photos/photo.mapper.js';
import { UserMapper } from '../users/user.mapper.js';

@Injectable()
@Dependencies(PhotoMapper, UserMapper)
export class ListingMapper {
  constructor(photoMapper, userMapper) {
    this.photoMapper = photoMapper;
    this.userMapper = userMapper;
  }

  /** The fields that any member may see. */
  toPublicListing(listing) {
    const isFull = isListingFull(listing);
    return {
      id: listing.id,
      hostId: listing.hostId,
      host: this.userMapper.toSummary(listing.host),
      status: listing.status,
      title: listing.title,
      description: listing.description,
      photos: listing.photos.map(({ photo, listingId, position }) => ({
        ...this.photoMapper.toPhoto(photo),
        listingId,
        position,
      })),
      spaceType: listing.spaceType,
      widthFt: listing.widthFt,
      lengthFt: listing.lengthFt,
      heightFt: listing.heightFt,
      areaSqFt: listing.areaSqFt,
      entranceWidthFt: listing.entranceWidthFt,
      entranceHeightFt: listing.entranceHeightFt,
      spotCount: listing.spotCount,
      monthlyPriceCents: listing.monthlyPriceCents,
      currency: listing.currency,
      approxLat: listing.approxLat,
      approxLng: listing.approxLng,
      locality: listing.locality,
      timeZone: listing.timeZone,
      accessType: listing.accessType,
      accessMethod: listing.accessMethod,
      accessHours: listing.accessHours,
      accessNotes: listing.accessNotes,
      allowedItems: listing.allowedItems,
      vehicleConditions: listing.vehicleConditions,
      houseRules: listing.houseRules,
      features: listing.features,
      climateControlled: listing.climateControlled,
      rating: listing.rating,
      reviewCount: listing.reviewCount,
      createdAt: listing.createdAt,
      isFull,
      isAvailable: listing.status === 'active' && listing.host.status === 'active' && !isFull,
      isOwn: false,
    };
  }

  /** Adds the address as `booking` recorded it, so a later edit discloses no other address. */
  toRentedListing(listing, { address, lat, lng }) {
    return { ...this.toPublicListing(listing), address, lat, lng };
  }

  toOwnListing(listing) {
    return {
      ...this.toPublicListing(listing),
      address: listing.address,
      lat: listing.lat,
      lng: listing.lng,
      accessInstructions: listing.accessInstructions,
      takenSpotCount: listing.takenSpotCount,
      takedownReason: listing.takedownReason,
      isOwn: true,
    };
  }
}
