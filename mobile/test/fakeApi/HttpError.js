/** An error response of the fake API. `body` overrides `{ code, message, fields }`. */
export class HttpError extends Error {
  constructor(status, body) {
    super(`Request failed with status ${status}`);
    this.status = status;
    this.body = { code: `http_${status}`, message: this.message, ...body };
  }
}
