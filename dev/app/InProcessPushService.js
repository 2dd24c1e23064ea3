import { PushService } from '@stowhood/mobile/src/platform/PushService';

/** A PushService without a vendor: `deliverMessage` calls the app's handlers directly. */
export class InProcessPushService extends PushService {
  #handlers = new Set();

  isRegistered = false;

  async register() {
    this.isRegistered = true;
  }

  onMessage(handler) {
    this.#handlers.add(handler);
    return () => this.#handlers.delete(handler);
  }

  deliverMessage(pushMessage) {
    if (this.isRegistered) this.#handlers.forEach((handler) => handler(pushMessage));
  }
}
