import { Body, Param, ParseUUIDPipe, Query } from '@nestjs/common';
import { NotFoundError } from './api-errors.js';

export function ValidBody(dtoClass) {
  return withParameterType(dtoClass, Body());
}

export function ValidQuery(dtoClass) {
  return withParameterType(dtoClass, Query());
}

/** A UUID path parameter, in lower case. Any other value is a 404. */
export function IdParam(name = 'id') {
  const uuidPipe = new ParseUUIDPipe({ exceptionFactory: () => new NotFoundError() });
  const lowerCasePipe = { transform: (id) => id.toLowerCase() };
  return withParameterType(String, Param(name, uuidPipe, lowerCasePipe));
}

// ValidationPipe and Swagger read the parameter types that only a TypeScript compiler emits.
function withParameterType(type, decorateParameter) {
  return (target, key, index) => {
    const types = Reflect.getOwnMetadata('design:paramtypes', target, key) ?? [];
    types[index] = type;
    Reflect.defineMetadata('design:paramtypes', types, target, key);
    decorateParameter(target, key, index);
  };
}
