const NETWORK_ERROR_MESSAGE = 'We couldn’t reach Stowhood. Check your connection and try again.';
const MISSING_PHOTO_MESSAGE = 'This photo is no longer on your phone.';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** A failed API call. `message` is safe to display. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, fields, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
    this.isNetworkError = status === 0;
  }
}

export function createNetworkError() {
  return new ApiError({ status: 0, code: 'network_error', message: NETWORK_ERROR_MESSAGE });
}

/** For a local file that is gone. Like a refused upload, it cannot be retried. */
export function createMissingPhotoError() {
  return new ApiError({ status: 422, code: 'photo_missing', message: MISSING_PHOTO_MESSAGE });
}

/** `body` lacks the API's error shape when a proxy sent the response. */
export function createResponseError(status, body) {
  return new ApiError({
    status,
    code: body?.code ?? 'unexpected_response',
    message: body?.message ?? UNEXPECTED_ERROR_MESSAGE,
    fields: body?.fields,
    details: body?.details,
  });
}
