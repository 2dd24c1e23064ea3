import { ACCESS_HOURS_RULES, WEEKDAY_NAMES } from '@stowhood/domain/access-hours';
import {
  ACCESS_METHODS,
  ACCESS_TYPES,
  ITEM_CATEGORIES,
  SPACE_FEATURES,
  SPACE_TYPES,
  VEHICLE_CONDITIONS,
} from '@stowhood/domain/listing-options';
import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { CURRENCY } from '@stowhood/domain/money';
import { Transform } from 'class-transformer';
import {
  BooleanField,
  EnumField,
  EnumListField,
  IdListField,
  NumberField,
  ObjectListField,
  TextField,
} from '../../http/dto-fields.js';

const OPTIONAL = { optional: true };
const NULLABLE = { optional: true, nullable: true };

class DailyHoursDto {
  @NumberField(ACCESS_HOURS_RULES.day, { description: '0 is Sunday' })
  day;

  @TextField(ACCESS_HOURS_RULES.time, { description: 'HH:mm' })
  opensAt;

  @TextField(ACCESS_HOURS_RULES.time, { description: 'HH:mm' })
  closesAt;
}

/** Every field is optional, since a draft may be partial. */
export class ListingFieldsDto {
  @TextField(LISTING_RULES.title, NULLABLE)
  title;

  @TextField(LISTING_RULES.description, OPTIONAL)
  description;

  @EnumField(SPACE_TYPES, NULLABLE)
  spaceType;

  @NumberField(LISTING_RULES.widthFt, NULLABLE)
  widthFt;

  @NumberField(LISTING_RULES.lengthFt, NULLABLE)
  lengthFt;

  @NumberField(LISTING_RULES.heightFt, NULLABLE)
  heightFt;

  @NumberField(LISTING_RULES.entranceWidthFt, NULLABLE)
  entranceWidthFt;

  @NumberField(LISTING_RULES.entranceHeightFt, NULLABLE)
  entranceHeightFt;

  @NumberField(LISTING_RULES.spotCount, OPTIONAL)
  spotCount;

  @NumberField(LISTING_RULES.monthlyPriceCents, NULLABLE)
  monthlyPriceCents;

  @EnumField([CURRENCY], OPTIONAL)
  @Transform(({ value }) => (typeof value === 'string' ? value.toUpperCase() : value))
  currency;

  @TextField(LISTING_RULES.address, NULLABLE)
  address;

  @NumberField(LISTING_RULES.lat, { ...NULLABLE, description: 'Sent together with lng' })
  lat;

  @NumberField(LISTING_RULES.lng, { ...NULLABLE, description: 'Sent together with lat' })
  lng;

  @EnumField(ACCESS_TYPES, NULLABLE)
  accessType;

  @EnumField(ACCESS_METHODS, NULLABLE)
  accessMethod;

  @ObjectListField(DailyHoursDto, { maxCount: WEEKDAY_NAMES.length }, OPTIONAL)
  accessHours;

  @TextField(LISTING_RULES.accessNotes, { ...OPTIONAL, description: 'Public' })
  accessNotes;

  @TextField(LISTING_RULES.accessInstructions, {
    ...OPTIONAL,
    description: 'Shown only for an active or ending booking',
  })
  accessInstructions;

  @EnumListField(ITEM_CATEGORIES, OPTIONAL)
  allowedItems;

  @EnumListField(VEHICLE_CONDITIONS, OPTIONAL)
  vehicleConditions;

  @TextField(LISTING_RULES.houseRules, OPTIONAL)
  houseRules;

  @EnumListField(SPACE_FEATURES, OPTIONAL)
  features;

  @BooleanField(OPTIONAL)
  climateControlled;

  @IdListField(LISTING_RULES.photoIds, {
    ...OPTIONAL,
    description: 'In order; the first is the cover',
  })
  photoIds;
}
