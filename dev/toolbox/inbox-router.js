import { normalizeEmail } from '@stowhood/domain/account';
import { normalizePhone } from '@stowhood/domain/phone-numbers';
import express from 'express';
import { extractCode } from '../inbox/inbox.js';
import { ToolboxError } from './toolbox-error.js';

// A mail gets no scripts, no network and an origin of its own. Its links open in a new tab.
const MAIL_POLICY = [
  'sandbox allow-popups allow-popups-to-escape-sandbox',
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
].join('; ');

export function createInboxRouter({ inbox }) {
  const router = express.Router();

  router.get('/', ({ query }, response) => {
    const to = String(query.to ?? '');
    const recipient = to.includes('@') ? normalizeEmail(to) : (normalizePhone(to) ?? to);
    const messages = inbox.listMessages(recipient).slice(0, Number(query.limit) || undefined);
    const items = messages.map(({ html, ...message }) => ({
      ...message,
      code: extractCode(message),
    }));
    response.json({ items });
  });

  router.get('/:id/html', ({ params }, response) => {
    const message = inbox.listMessages().find(({ id }) => id === params.id);
    if (!message?.html) throw new ToolboxError(404, `No mail has the id ${params.id}`);
    response.set('Content-Security-Policy', MAIL_POLICY);
    response.send(`${message.html}<base target="_blank">`);
  });

  return router;
}
