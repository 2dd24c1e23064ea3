/**
 * DTO property decorators. Each one validates, normalizes and documents a field.
 * Common options: `optional` (may be left out), `nullable` (may be null), `description`, and
 * `fromQuery` (the value arrives as query-string text).
 */
import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { validateNumber, validateText } from '@stowhood/domain/field-rules';
import { Transform, Type } from 'class-transformer';
import {
  isDateString,
  isObject,
  isUUID,
  ValidateBy,
  ValidateIf,
  ValidateNested,
} from 'class-validator';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e-?\d+)?$/;
const CALENDAR_DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const QUERY_BOOLEANS = new Map([
  ['true', true],
  ['false', false],
]);

/**
 * The base of the decorators below. `validate(value, name)` returns a message or undefined;
 * `parseText` converts a string value before validation; `schema` is its OpenAPI schema.
 */
export function CustomField({ validate, parseText, schema }, options = {}) {
  const { optional = false, nullable = false, description } = options;
  const isSkipped = (value) => (optional && value === undefined) || (nullable && value === null);
  return applyDecorators(
    ApiProperty({ ...schema, description, required: !optional, ...(nullable && { nullable }) }),
    Transform(({ value }) => (parseText && typeof value === 'string' ? parseText(value) : value)),
    ValidateIf((_dto, value) => !isSkipped(value)),
    ValidateBy({
      name: 'field',
      validator: {
        validate: (value, { property }) => value != null && !validate(value, property),
        defaultMessage: ({ value, property }) =>
          value == null ? `${property} is required.` : validate(value, property),
      },
    }),
  );
}

export function TextField(rule, options) {
  const schema = { type: String, minLength: rule.minLength, maxLength: rule.maxLength };
  const parseText = (text) => text.replaceAll('\r\n', '\n').trim();
  return CustomField(
    { schema, parseText, validate: (value) => validateText(value, rule) },
    options,
  );
}

export function NumberField(rule, options) {
  const schema = {
    type: rule.isInteger ? 'integer' : Number,
    minimum: rule.min,
    maximum: rule.max,
  };
  const parseText = (text) =>
    options?.fromQuery && DECIMAL_PATTERN.test(text) ? Number(text) : text;
  const validate = (value) => validateNumber(value, rule);
  return CustomField({ schema, parseText, validate }, options);
}

export function BooleanField(options) {
  const parseText = (text) => (options?.fromQuery ? (QUERY_BOOLEANS.get(text) ?? text) : text);
  const validate = requireThat((value) => typeof value === 'boolean', 'be true or false');
  return CustomField({ schema: { type: Boolean }, parseText, validate }, options);
}

export function EnumField(values, options) {
  const validate = requireThat((value) => values.includes(value), `be one of ${values.join(', ')}`);
  return CustomField({ schema: { type: String, enum: values }, validate }, options);
}

/** In a query, the list may be comma-separated or a repeated parameter. */
export function EnumListField(values, options) {
  const parseText = (text) => (options?.fromQuery ? text.split(',') : text);
  const validate = requireThat(
    (list) => isDistinctList(list, (value) => values.includes(value)),
    `be a list of different values from ${values.join(', ')}`,
  );
  return CustomField(
    { schema: { type: String, enum: values, isArray: true }, parseText, validate },
    options,
  );
}

export function IdField(options) {
  const schema = { type: String, format: 'uuid' };
  const validate = requireThat(isUUID, 'be a UUID');
  return CustomField({ schema, parseText: (text) => text.toLowerCase(), validate }, options);
}

/** `rule` is `{ maxCount, maxCountMessage }`. */
export function IdListField({ maxCount, maxCountMessage }, options) {
  const schema = { type: 'array', items: { type: 'string', format: 'uuid' }, maxItems: maxCount };
  const validate = (list, name) => {
    if (!isDistinctList(list, isUUID)) return `${name} must be a list of different UUIDs.`;
    return list.length > maxCount ? maxCountMessage : undefined;
  };
  return CustomField({ schema, validate }, options);
}

/** A real date as "yyyy-MM-dd". It stays a string. */
export function CalendarDateField(options) {
  const validate = requireThat(
    (value) => isDateString(value, { strict: true }) && CALENDAR_DATE_PATTERN.test(value),
    'be a date in the form YYYY-MM-DD',
  );
  return CustomField({ schema: { type: String, format: 'date' }, validate }, options);
}

export function ObjectListField(dtoClass, { maxCount }, options) {
  const validate = requireThat(
    (list) => Array.isArray(list) && list.length <= maxCount && list.every(isObject),
    `be a list of at most ${maxCount} objects`,
  );
  return applyDecorators(
    CustomField({ schema: { type: [dtoClass], maxItems: maxCount }, validate }, options),
    Type(() => dtoClass),
    ValidateNested({ each: true }),
  );
}

function requireThat(isValid, requirement) {
  return (value, name) => (isValid(value) ? undefined : `${name} must ${requirement}.`);
}

function isDistinctList(list, isValidItem) {
  return (
    Array.isArray(list) &&
    new Set(list).size === list.length &&
    list.every((item) => isValidItem(item))
  );
}
