import { Module } from '@nestjs/common';
import { BookingLifecycleModule } from '../booking-lifecycle/booking-lifecycle.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { PlacesModule } from '../places/places.module.js';
import { UsersModule } from '../users/users.module.js';
import { ListingEditorService } from './listing-editor.service.js';
import { ListingLocationService } from './listing-location.service.js';
import { ListingPhotosService } from './listing-photos.service.js';
import { ListingReaderService } from './listing-reader.service.js';
import { ListingStatusService } from './listing-status.service.js';
import { ListingMapper } from './listing.mapper.js';
import { ListingsController } from './listings.controller.js';

@Module({
  imports: [BookingLifecycleModule, PhotosModule, PlacesModule, UsersModule],
  controllers: [ListingsController],
  providers: [
    ListingEditorService,
    ListingLocationService,
    ListingMapper,
    ListingPhotosService,
    ListingReaderService,
    ListingStatusService,
  ],
  exports: [ListingMapper, ListingStatusService],
})
export class ListingsModule {}
