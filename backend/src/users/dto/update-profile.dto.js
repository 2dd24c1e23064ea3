import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { BooleanField, IdField, TextField } from '../../http/dto-fields.js';

export class UpdateOwnProfileDto {
  @TextField(ACCOUNT_RULES.displayName, { optional: true })
  displayName;

  @TextField(ACCOUNT_RULES.city, { optional: true })
  city;

  @TextField(ACCOUNT_RULES.bio, { optional: true, nullable: true })
  bio;

  @IdField({ optional: true, nullable: true })
  photoId;

  @BooleanField({ optional: true })
  acceptTerms;
}
