/** Holds the mail and SMS that the backend sent: `{ channel, to, text, subject?, html? }`. */
export class Inbox {
  #messages = [];

  /** While false, the SMTP server and the SMS endpoint answer with a temporary failure. */
  isAvailable = true;

  /** Addresses and phone numbers that get a permanent refusal. */
  unknownRecipients = new Set();

  maxMessageCount = 2000;

  addMessage(message) {
    this.#messages.unshift({ id: crypto.randomUUID(), receivedAt: new Date(), ...message });
    this.#messages.splice(this.maxMessageCount);
  }

  /** Newest first. Without `to`, lists every recipient's messages. */
  listMessages(to) {
    return this.#messages.filter((message) => !to || message.to === to);
  }

  clearMessages() {
    this.#messages = [];
  }

  findLatestCode(to) {
    return this.listMessages(to).map(extractCode).find(Boolean);
  }
}

/** The one-time code that `message` delivers, if any. */
export function extractCode({ subject, text }) {
  return (subject ?? text).match(/^\d{6}\b/)?.[0];
}
