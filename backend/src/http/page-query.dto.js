import { TextField } from './dto-fields.js';

export class PageQueryDto {
  @TextField({ label: 'cursor', maxLength: 200 }, { optional: true })
  cursor;
}
