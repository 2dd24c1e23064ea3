import { Router } from 'express';

/** Answers like a self-hosted SMS gateway: `GET /?to=&text=`. */
export function createSmsRouter(inbox) {
  return Router().get('/', ({ query }, response) => {
    if (!inbox.isAvailable) return response.sendStatus(503);
    if (inbox.unknownRecipients.has(query.to)) return response.sendStatus(400);
    inbox.addMessage({ channel: 'sms', to: query.to, text: query.text });
    return response.sendStatus(202);
  });
}
