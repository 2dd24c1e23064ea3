import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** An error that the client receives as `{ code, message, fields? }`. `message` is safe to display. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message = 'Sign in to continue.') {
    super(401, 'unauthorized', message);
  }
}

export class PaymentDeclinedError extends ApiError {
  constructor(reason) {
    super(402, 'payment_declined', reason);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code, message) {
    super(403, code, message);
  }
}

/** Also for a record that exists but is not the caller's. */
export class NotFoundError extends ApiError {
  constructor(resourceName = 'page') {
    super(404, 'not_found', `We couldn’t find that ${resourceName}.`);
  }
}

/** `details` holds the ids of the records in the way, so that the client can link to them. */
export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message);
    this.details = details;
  }
}

/** `fields` maps each invalid field's name to its message. `details` holds the invalid ids. */
export class ValidationError extends ApiError {
  constructor(fields, code = 'invalid_input', details) {
    super(422, code, Object.values(fields)[0], fields);
    this.details = details;
  }
}

export class RateLimitError extends ApiError {
  constructor(message, retryAfterSeconds) {
    const delay = formatDistanceStrict(0, retryAfterSeconds * 1000, { roundingMethod: 'ceil' });
    super(429, 'rate_limited', `${message} Try again in ${delay}.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** An integration failed. `cause` is logged and never sent to the client. */
export class UnavailableError extends ApiError {
  constructor(message, cause) {
    super(503, 'unavailable', message);
    this.cause = cause;
  }
}
