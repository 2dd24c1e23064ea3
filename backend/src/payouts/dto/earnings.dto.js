import { EnumField, NumberField } from '../../http/dto-fields.js';
import { PageQueryDto } from '../../http/page-query.dto.js';
import { PAYOUT_GROUPS } from '../earnings.service.js';

const YEAR_RULE = { label: 'Year', min: 2000, max: 2999, isInteger: true, format: String };

export class PayoutsQueryDto extends PageQueryDto {
  @EnumField(PAYOUT_GROUPS, { optional: true })
  group;
}

export class EarningsQueryDto {
  @NumberField(YEAR_RULE, { optional: true, fromQuery: true })
  year;
}
