import { html } from 'lit-html';
import { renderCopyButton, renderRow } from '../parts.js';
import { config } from '../state.js';

const TOTP_PERIOD_SECONDS = 30;

function renderAuthenticatorRow({ clock, totp }) {
  const secondsLeft =
    TOTP_PERIOD_SECONDS - (new Date(clock.now).getSeconds() % TOTP_PERIOD_SECONDS);
  return renderRow({
    title: 'Staff authenticator',
    detail: totp.message ?? `The console’s second code. New in ${secondsLeft} s.`,
    control: totp.code && renderCopyButton(totp.code, 'accent'),
  });
}

export function renderAccountsPanel(state) {
  return html`
    <h2>Demo accounts</h2>
    <p>They sign in like anyone else, with a code from the inbox.</p>
    <ul>
      ${Object.values(config.accounts).map(({ email, name, summary }) =>
        renderRow({ title: name, detail: summary, control: renderCopyButton(email) }),
      )}
      ${state.clock && state.totp && renderAuthenticatorRow(state)}
    </ul>
  `;
}
