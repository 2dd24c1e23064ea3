import { BOOKING_ROLES, BOOKING_STATUS_GROUPS } from '@stowhood/domain/booking-lifecycle';
import { BOOKING_RULES } from '@stowhood/domain/booking-rules';
import { ITEM_CATEGORIES } from '@stowhood/domain/listing-options';
import {
  BooleanField,
  CalendarDateField,
  EnumField,
  IdField,
  IdListField,
  NumberField,
  TextField,
} from '../../http/dto-fields.js';
import { PageQueryDto } from '../../http/page-query.dto.js';

const OPTIONAL_OR_NULL = { optional: true, nullable: true };
const TOTAL_RULE = {
  label: 'expectedTotalCents',
  min: 0,
  max: Number.MAX_SAFE_INTEGER,
  isInteger: true,
};

export class BookingRequestDto {
  @IdField()
  listingId;

  @CalendarDateField({ description: 'In the listing’s time zone' })
  startDate;

  @EnumField(ITEM_CATEGORIES)
  itemCategory;

  @TextField(BOOKING_RULES.itemDescription)
  itemDescription;

  @NumberField(BOOKING_RULES.itemValueCents)
  itemValueCents;

  @IdListField(BOOKING_RULES.itemPhotoIds, { optional: true })
  itemPhotoIds;

  @NumberField(BOOKING_RULES.itemLengthFt, OPTIONAL_OR_NULL)
  itemLengthFt;

  @NumberField(BOOKING_RULES.itemWidthFt, OPTIONAL_OR_NULL)
  itemWidthFt;

  @NumberField(BOOKING_RULES.itemHeightFt, OPTIONAL_OR_NULL)
  itemHeightFt;

  @NumberField(BOOKING_RULES.itemAreaSqFt, OPTIONAL_OR_NULL)
  itemAreaSqFt;

  @IdField(OPTIONAL_OR_NULL)
  planId;

  @BooleanField({ description: 'Accepts the prohibited list and the host’s rules' })
  acceptRules;

  @NumberField(TOTAL_RULE, { optional: true, description: 'The total that the renter saw' })
  expectedTotalCents;
}

export class BookingReasonDto {
  @TextField(BOOKING_RULES.reason, { optional: true })
  reason;
}

export class BookingsQueryDto extends PageQueryDto {
  @EnumField(BOOKING_ROLES, { optional: true })
  role;

  @EnumField(Object.keys(BOOKING_STATUS_GROUPS), { optional: true })
  group;

  @IdField({ optional: true })
  listingId;

  @IdField({ optional: true })
  conversationId;
}

export class QuoteQueryDto {
  @IdField({ optional: true })
  planId;
}
