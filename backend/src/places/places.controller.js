import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { ValidationError } from '../http/api-errors.js';
import { ValidQuery } from '../http/parameters.js';
import { GeocodeQueryDto } from './dto/geocode-query.dto.js';
import { PlacesService } from './places.service.js';

@Controller('geocode')
@Dependencies(PlacesService)
export class PlacesController {
  constructor(places) {
    this.places = places;
  }

  @Get()
  @ApiOperation({ summary: 'Find a US address, street, neighborhood, ZIP code or town' })
  @Bind(ValidQuery(GeocodeQueryDto))
  async geocodeText({ q, lat, lng }) {
    if ((lat === undefined) !== (lng === undefined)) {
      const missingName = lat === undefined ? 'lat' : 'lng';
      throw new ValidationError({ [missingName]: 'lat and lng must be given together.' });
    }
    return { items: await this.places.geocodeText(q, { lat, lng }) };
  }
}
