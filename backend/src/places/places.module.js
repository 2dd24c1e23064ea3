import { Module } from '@nestjs/common';
import { PlacesPool } from './places-pool.js';
import { PlacesController } from './places.controller.js';
import { PlacesService } from './places.service.js';

@Module({
  controllers: [PlacesController],
  providers: [PlacesPool, PlacesService],
  exports: [PlacesService],
})
export class PlacesModule {}
