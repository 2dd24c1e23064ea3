const CODES_BY_STATUS = { 404: 'not_found', 409: 'conflict' };

export class ToolboxError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

/** Express error handler that answers a client error in the API's shape. */
export function sendToolboxError(error, _request, response, next) {
  const { status = 500, message } = error;
  if (status >= 500) next(error);
  else response.status(status).json({ code: CODES_BY_STATUS[status] ?? 'invalid_input', message });
}
