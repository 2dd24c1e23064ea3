import { Router } from 'express';

/** Answers like a self-hosted SMS gateway: `GET /?to=&text=`. */
export function createSmsRouter(inbox) {
  return Router().get('/', ({ query }, response) => {
    if (inbox.isAvailable) inbox.addMessage({ channel: 'sms', to: query.to, text: query.text });
    response.sendStatus(inbox.isAvailable ? 202 : 503);
  });
}
