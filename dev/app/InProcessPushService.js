import { PushService } from '@stowhood/mobile/src/platform/PushService';

/** A PushService without a vendor: `deliverMessage` calls the app's handlers directly. */
export class InProcessPushService extends PushService {
  #handlers = new Set();
  #pendingMessages = [];

  isRegistered = false;

  async register() {
    this.isRegistered = true;
    for (const pushMessage of this.#pendingMessages.splice(0)) this.deliverMessage(pushMessage);
  }

  onMessage(handler) {
    this.#handlers.add(handler);
    return () => this.#handlers.delete(handler);
  }

  /** Buffers until `register()`: a press that launches the app arrives before it has mounted. */
  deliverMessage(pushMessage) {
    if (this.isRegistered) this.#handlers.forEach((handler) => handler(pushMessage));
    else this.#pendingMessages.push(pushMessage);
  }
}
