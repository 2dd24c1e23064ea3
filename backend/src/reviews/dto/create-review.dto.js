import { REVIEW_RULES } from '@stowhood/domain/review-rules';
import { NumberField, TextField } from '../../http/dto-fields.js';

export class CreateReviewDto {
  @NumberField(REVIEW_RULES.stars)
  stars;

  @TextField(REVIEW_RULES.text, { optional: true })
  text;
}
