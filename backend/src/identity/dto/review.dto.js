import { IDENTITY_RULES, REJECTION_REASONS } from '@stowhood/domain/identity';
import { BooleanField, CalendarDateField, EnumField, TextField } from '../../http/dto-fields.js';

export class ApproveIdentityDto {
  @BooleanField({ optional: true, description: 'Required when another account uses the document' })
  acceptDuplicate;
}

export class RejectIdentityDto {
  @EnumField(Object.keys(REJECTION_REASONS))
  reason;

  @TextField(IDENTITY_RULES.rejectionNote, { optional: true, nullable: true })
  note;
}

export class TranscribeDocumentDto {
  @TextField(IDENTITY_RULES.fullName)
  fullName;

  @TextField(IDENTITY_RULES.documentNumber)
  documentNumber;

  @CalendarDateField()
  birthDate;

  @CalendarDateField()
  expiryDate;
}
