import { CODE_TTL_MINUTES } from '@stowhood/domain/account';
import { renderMail } from './render-mail.js';

export function renderCodeMail(subject, code) {
  return renderMail({
    subject,
    heading: 'Your Stowhood code',
    code,
    paragraphs: [
      `It expires in ${CODE_TTL_MINUTES} minutes. Never share it: no one at Stowhood will ask for it.`,
      'If you didn’t request a code, you can ignore this e-mail.',
    ],
  });
}
