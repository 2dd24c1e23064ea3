/** A request that breaks the gateway contract. `status` is the HTTP status of the response. */
export class SandboxError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}
