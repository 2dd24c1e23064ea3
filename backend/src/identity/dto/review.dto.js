import { IDENTITY_RULES, REJECTION_REASONS } from '@stowhood/domain/identity';
import { BooleanField, CalendarDateField, EnumField, TextField } from '../../http/dto-fields.js';

/** The fields as they are printed on the document. */
export class ApproveIdentityDto {
  @TextField(IDENTITY_RULES.fullName)
  fullName;

  @TextField(IDENTITY_RULES.documentNumber)
  documentNumber;

  @CalendarDateField()
  birthDate;

  @CalendarDateField()
  expiryDate;

  @BooleanField({
    optional: true,
    description: 'Required when the number or birth date differs from the stored one',
  })
  acceptMismatch;

  @BooleanField({ optional: true, description: 'Required when another account uses the document' })
  acceptDuplicate;
}

export class RejectIdentityDto {
  @EnumField(Object.keys(REJECTION_REASONS))
  reason;

  @TextField(IDENTITY_RULES.rejectionNote, { optional: true, nullable: true })
  note;
}
