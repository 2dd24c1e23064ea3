import { PALETTES } from '@stowhood/domain/palette';
import { Eta } from 'eta';

const eta = new Eta({ views: import.meta.dirname, cache: true });

/**
 * Returns `{ subject, text, html }` for MailClient. Every input is plain text and is escaped.
 * `content` is `{ subject, heading?, code?, paragraphs, quotes?, action?, preferencesUrl? }`, and
 * `action` is `{ label, url }`.
 */
export function renderMail({ subject, heading = subject, quotes = [], ...rest }) {
  const content = { heading, quotes, ...rest };
  return {
    subject,
    text: renderText(content),
    html: eta.render('layout', { ...content, ...PALETTES }),
  };
}

function renderText({ heading, code, paragraphs, quotes, action, preferencesUrl }) {
  const blocks = [
    heading,
    code,
    ...paragraphs,
    ...quotes.map((quote) => `> ${quote}`),
    action && `${action.label}: ${action.url}`,
    '-- \nStowhood. Storage next door.',
    preferencesUrl && `Choose which e-mails you get: ${preferencesUrl}`,
  ];
  return blocks.filter(Boolean).join('\n\n');
}
