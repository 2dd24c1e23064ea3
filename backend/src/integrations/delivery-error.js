/**
 * A mail or SMS was not accepted. `isPermanent` means that sending it again cannot help. It has no
 * `cause`, because the underlying error can quote the recipient, the text or a password.
 */
export class DeliveryError extends Error {
  constructor(message, { isPermanent = false } = {}) {
    super(message);
    this.isPermanent = isPermanent;
  }
}
