import { BOOKING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { STAFF_RULES } from '@stowhood/domain/staff-rules';
import { EnumField, NumberField, TextField } from '../../http/dto-fields.js';
import { MemberRecordSearchDto, StaffSearchDto } from '../../staff/dto/common.dto.js';

const SEQUENCE_RULE = { label: 'cursor', min: 1, max: 2 ** 31 - 1, isInteger: true };

export class MemberSearchDto extends StaffSearchDto {
  @EnumField(['active', 'suspended', 'deleted'], { optional: true })
  view;
}

export class ListingSearchDto extends MemberRecordSearchDto {
  @EnumField(['draft', 'active', 'paused', 'deleted'], { optional: true })
  view;
}

export class BookingSearchDto extends MemberRecordSearchDto {
  @EnumField(BOOKING_STATUSES, { optional: true })
  view;
}

export class StaffNoteDto {
  @TextField(STAFF_RULES.note)
  text;
}

export class TranscriptQueryDto {
  @NumberField(SEQUENCE_RULE, {
    optional: true,
    fromQuery: true,
    description: 'The sequence number of the newest message to return',
  })
  cursor;
}
