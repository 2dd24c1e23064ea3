/**
 * The interface of `platform.pushService`. The app holds no implementation.
 *
 * A push message is `{ topic, title, body, path, id?, resources?, isOpened }`. The app refetches
 * `resources`. It then opens the link `path` if the user pressed the notification (`isOpened`), and
 * shows a banner otherwise.
 */
export class PushService {
  /** Called after each sign-in or launch. It must resolve also when permission is denied. */
  async register() {
    throw new Error(`${this.constructor.name} must implement register().`);
  }

  /** Calls `handler(pushMessage)` for each message. Returns a function that unsubscribes. */
  onMessage(_handler) {
    throw new Error(`${this.constructor.name} must implement onMessage().`);
  }
}
