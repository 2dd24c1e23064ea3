import { ValidationPipe } from '@nestjs/common';
import { ValidationError } from './api-errors.js';

export class DtoValidationPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      forbidNonWhitelisted: true,
      stopAtFirstError: true,
      exceptionFactory: (errors) => new ValidationError(Object.fromEntries(listMessages(errors))),
    });
  }

  transform(value, metadata) {
    if (['body', 'query'].includes(metadata.type) && !metadata.metatype) {
      throw new Error(`The ${metadata.type} parameter has no DTO class and would skip validation`);
    }
    return super.transform(metadata.type === 'query' ? omitBlankValues(value) : value, metadata);
  }
}

// Forms and many HTTP clients send an unset filter as `?name=`.
function omitBlankValues(query) {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function listMessages(errors, pathPrefix = '') {
  return errors.flatMap(({ property, constraints, children }) => {
    const path = pathPrefix + property;
    if (!constraints) return listMessages(children, `${path}.`);
    if (constraints.whitelistValidation) return [[path, `${path} is not a known field.`]];
    return [[path, Object.values(constraints)[0]]];
  });
}
