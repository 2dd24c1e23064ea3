import { Catch, Logger } from '@nestjs/common';
import { isDatabaseUnavailable } from '../database/is-database-unavailable.js';
import { ApiError, NotFoundError, UnavailableError } from './api-errors.js';

@Catch()
export class ErrorFilter {
  #logger = new Logger(ErrorFilter.name);

  catch(error, host) {
    const { status, code, message, fields, details, retryAfterSeconds } = toApiError(error);
    if (status >= 500) this.#logger.error(error);

    const response = host.switchToHttp().getResponse();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).type('json').json({ code, message, fields, details });
  }
}

// Nest, Express and their parsers all put an HTTP status on the errors that they raise.
function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new UnavailableError('Stowhood is briefly unavailable. Please try again.');
  }
  if (error.status === 404) return new NotFoundError();
  if (error.status === 413) return new ApiError(413, 'too_large', 'That request is too large.');
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'malformed_request', 'That request could not be read.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}
